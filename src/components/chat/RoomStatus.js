import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const COLORS_BY_STATUS = {
  live: colors.success,
  connecting: colors.accentBright,
  reconnecting: colors.accentBright,
  offline: colors.secondaryText,
};

/** "Live · 12 here now", or why the room is not live. */
export default function RoomStatus({ room: { status, participantCount }, ...textProps }) {
  const { t } = useTranslation();
  const hasCount = status === 'live' && participantCount !== null;

  return (
    <AppText variant="caption" color={colors.secondaryText} {...textProps}>
      <Icon name="ellipse" size={8} color={COLORS_BY_STATUS[status]} />{' '}
      {joinLabels([
        t(`chat.status.${status}`),
        hasCount && t('chat.participantCount', { participantCount }),
      ])}
    </AppText>
  );
}
