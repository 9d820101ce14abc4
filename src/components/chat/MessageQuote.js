import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../hooks/useMember';
import { i18n } from '../../locales/i18n';
import { colors, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';

export function getQuoteText(quote, isBlocked) {
  if (quote.deleted) return i18n.t('chat.quote.deleted');
  if (quote.hidden) return i18n.t('common.removedByModerator');
  return isBlocked ? i18n.t('chat.quote.blocked') : quote.text;
}

/** One line of the message that a reply answers. */
export default function MessageQuote({ quote, isBlocked = false, isOnAccent = false, style }) {
  const { t } = useTranslation();
  const member = useMember();
  const isOwn = Boolean(member) && quote.author?.id === member.id;
  const accentColor = isOnAccent ? colors.onAccent : colors.accentBright;

  return (
    <View style={[styles.quote, { borderLeftColor: accentColor }, style]}>
      {quote.text !== null && !isBlocked && (
        <AppText variant="caption" weight="semiBold" color={accentColor} numberOfLines={1}>
          {isOwn ? t('chat.you') : getAuthorName(quote.author)}
        </AppText>
      )}
      <AppText
        variant="caption"
        color={isOnAccent ? colors.onAccent : colors.secondaryText}
        numberOfLines={1}
      >
        {getQuoteText(quote, isBlocked)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: spacing.sm },
});
