import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import { formatElapsedTime } from '../../utils/seoulTime';
import CampsiteImage from '../campsites/CampsiteImage';
import AppText from '../common/AppText';

/** The campsite, field and age of a correction. */
export default function CorrectionHeading({ correction }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { campsite, field, createdAt } = correction;

  return (
    <View style={layout.row}>
      <CampsiteImage campsite={campsite} size={44} />
      <View style={layout.fill}>
        <AppText variant="subtitle" numberOfLines={2}>
          {campsite.name}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {joinLabels([
            t(`corrections.fields.${field}`),
            formatElapsedTime(createdAt, currentTime),
          ])}
        </AppText>
      </View>
    </View>
  );
}
