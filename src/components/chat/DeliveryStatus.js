import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';

const TEXT_PROPS = {
  variant: 'badge',
  weight: 'medium',
  align: 'right',
  color: colors.secondaryText,
};

/** Beside a bubble: "Sending…", or the time of its group, with "Sent" on the latest own message. */
export default function DeliveryStatus({ row: { message, isLastOfGroup, isLatestSent } }) {
  const { t } = useTranslation();
  if (message.errorCode) return null;
  if (!message.id) return <AppText {...TEXT_PROPS}>{t('chat.delivery.sending')}</AppText>;
  if (!isLastOfGroup) return null;

  return (
    <View>
      {isLatestSent && (
        <AppText {...TEXT_PROPS} color={colors.accentBright}>
          {t('chat.delivery.sent')}
        </AppText>
      )}
      {/* The bubble's label already has the time. */}
      <AppText aria-hidden {...TEXT_PROPS}>
        {formatSeoulTime(message.sentAt, 'time')}
      </AppText>
    </View>
  );
}
