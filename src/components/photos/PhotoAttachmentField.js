import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useLongPressDragGesture } from '../../hooks/useLongPressDrag';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PermissionNotice from '../common/PermissionNotice';
import AddPhotosButton from './AddPhotosButton';
import PhotoAttachmentTile from './PhotoAttachmentTile';
import PhotoOptionsSheet from './PhotoOptionsSheet';

/** `photoAttachments` is the result of usePhotoAttachments. */
export default function PhotoAttachmentField({ photoAttachments }) {
  const { t } = useTranslation();
  const dragGesture = useLongPressDragGesture();
  const [options, setOptions] = useState({ isOpen: false });
  const { attachments, rejections, maxCount, isPermissionDenied } = photoAttachments;
  const optionsIndex = attachments.findIndex((attachment) => attachment.key === options.key);
  const failedAttachments = attachments.filter((attachment) => attachment.errorCode);

  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <AppText variant="label" color={colors.secondaryText} style={layout.fill}>
          {t('photos.label')}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t(attachments.length > 1 ? 'photos.countWithReorderHint' : 'photos.count', {
            photoCount: attachments.length,
            maxCount,
          })}
        </AppText>
      </View>
      {attachments.length > 0 && (
        <ReorderableList
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          data={attachments}
          panGesture={dragGesture}
          keyExtractor={(attachment) => attachment.key}
          onReorder={({ from, to }) => photoAttachments.moveAttachment(from, to)}
          renderItem={({ item: attachment, index }) => (
            <PhotoAttachmentTile
              attachment={attachment}
              position={index + 1}
              uploadProgress={photoAttachments.getUploadProgress(attachment)}
              onOpenOptions={() => setOptions({ isOpen: true, key: attachment.key })}
              onRetry={() => photoAttachments.retryUpload(attachment)}
              onRemove={() => photoAttachments.removeAttachment(attachment)}
            />
          )}
        />
      )}
      {attachments.length < maxCount && (
        <AddPhotosButton
          isPermissionDenied={isPermissionDenied}
          onPress={photoAttachments.addPhotos}
        />
      )}
      {isPermissionDenied && (
        <PermissionNotice
          icon="images-outline"
          title={t('photos.permissionTitle')}
          message={t('photos.permissionMessage')}
        />
      )}
      {failedAttachments.length > 0 && (
        <Notice
          role="alert"
          icon="cloud-offline-outline"
          tint={colors.danger}
          title={t('photos.uploadFailed', { count: failedAttachments.length })}
          message={getErrorMessage({ code: failedAttachments[0].errorCode })}
          action={{
            label: t('photos.uploadAgain'),
            onPress: () => failedAttachments.forEach(photoAttachments.retryUpload),
          }}
        />
      )}
      {rejections.map((rejection) => (
        <Notice
          key={rejection.key}
          role="alert"
          icon="alert-circle"
          tint={colors.danger}
          title={rejection.fileName}
          message={getErrorMessage(rejection)}
        />
      ))}
      <PhotoOptionsSheet
        photoAttachments={photoAttachments}
        index={Math.max(optionsIndex, 0)}
        isOpen={options.isOpen && optionsIndex >= 0}
        onClose={() => setOptions({ ...options, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
