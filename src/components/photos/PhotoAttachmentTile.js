import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLongPressDragProps } from '../../hooks/useLongPressDrag';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { isAwaitingUpload } from '../../utils/photoAttachments';
import { resolveMediaUrl } from '../../utils/urls';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import ScalePressable from '../common/ScalePressable';

const TILE_SIZE = 100;

/** A press retries a failed upload, and otherwise opens the photo's options. */
export default function PhotoAttachmentTile({
  attachment,
  position,
  uploadProgress,
  onOpenOptions,
  onRetry,
  onRemove,
}) {
  const { t } = useTranslation();
  const dragProps = useLongPressDragProps();
  const { asset, photo } = attachment;
  const hasFailed = Boolean(attachment.errorCode);
  const isUploading = isAwaitingUpload(attachment);
  const percent = Math.round(uploadProgress * 100);

  function getLabel() {
    if (hasFailed) return t('photos.retryPhoto', { position });
    if (isUploading) return t('photos.uploadingPhoto', { position, percent });
    return t('photos.photo', { position });
  }

  return (
    <View style={styles.container}>
      <ScalePressable
        aria-label={getLabel()}
        aria-busy={isUploading}
        onPress={hasFailed ? onRetry : onOpenOptions}
        style={[styles.tile, hasFailed && styles.failedTile]}
        {...dragProps}
      >
        <Image
          source={photo ? resolveMediaUrl(photo.thumbnailUrl) : asset.uri}
          alt=""
          style={StyleSheet.absoluteFill}
        />
        {isUploading && (
          <View style={styles.overlay}>
            <AppText variant="label">{`${percent}%`}</AppText>
            <ProgressBar fraction={uploadProgress} style={styles.progressBar} />
          </View>
        )}
        {hasFailed && (
          <View style={styles.overlay}>
            <Icon name="refresh" size={24} color={colors.danger} />
            <AppText variant="label" maxFontSizeMultiplier={1.2}>
              {t('common.retry')}
            </AppText>
          </View>
        )}
        {photo && (
          <View style={[styles.badge, styles.positionBadge]}>
            <AppText variant="badge" maxFontSizeMultiplier={1.2}>
              {position}
            </AppText>
          </View>
        )}
      </ScalePressable>
      <ScalePressable
        aria-label={t('photos.removePhoto', { position })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <Icon name="close" size={16} />
        </View>
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
  failedTile: { borderColor: colors.danger },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
  progressBar: { alignSelf: 'stretch' },
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.floatingBackground,
  },
  positionBadge: { position: 'absolute', left: 5, bottom: 5 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
});
