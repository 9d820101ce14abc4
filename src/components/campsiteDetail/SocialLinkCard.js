import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import { getHostName } from '../../utils/browserRequests';
import { joinLabels } from '../../utils/labels';
import CampsiteImage from '../campsites/CampsiteImage';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

/** A video or review `link` of `campsite`, which opens in the in-app browser. */
export default function SocialLinkCard({ campsite, link }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();

  return (
    <Card role="link" onPress={() => openWebPage(link.url)} style={[layout.row, styles.card]}>
      {link.kind === 'video' ? (
        <View style={styles.thumbnail}>
          <CampsiteImage campsite={campsite} style={StyleSheet.absoluteFill} />
          <View style={styles.playBadge}>
            <Icon name="play" size={15} color={colors.accentBright} />
          </View>
        </View>
      ) : (
        <View style={[styles.thumbnail, styles.reviewThumbnail]}>
          <Icon name="reader-outline" size={26} color={colors.info} />
        </View>
      )}
      <View style={styles.labels}>
        <AppText weight="semiBold" numberOfLines={3}>
          {link.title}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {joinLabels([t(`campsite.reviews.kinds.${link.kind}`), getHostName(link.url)])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  thumbnail: {
    width: 84,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  reviewThumbnail: { backgroundColor: applyOpacity(colors.info, 0.15) },
  playBadge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.button,
    backgroundColor: colors.floatingBackground,
  },
  labels: { flex: 1, gap: spacing.xs },
});
