import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import { formatElapsedTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';

/** Reads the clock itself, so that a clock tick does not re-render the row around it. */
export default function ElapsedTime({ time, isEdited = false }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  return (
    <AppText variant="caption" color={colors.secondaryText}>
      {joinLabels([formatElapsedTime(time, currentTime), isEdited && t('community.post.edited')])}
    </AppText>
  );
}
