import { useEffect, useEffectEvent, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { createId } from '../utils/ids';
import {
  createAssetAttachment,
  isAwaitingUpload,
  resetUpload,
  restoreAttachment,
} from '../utils/photoAttachments';
import { INVALID_PHOTO_CODES } from '../utils/photoValidation';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoUpload } from './usePhotoUpload';

/**
 * The state of a PhotoAttachmentField. Photos upload one at a time as soon as they are picked.
 * `onChange(attachments)` reports each change, for a draft to pass back as `initialAttachments`.
 * An invalid file leaves `attachments` for `rejections`, so it never blocks the form.
 */
export function usePhotoAttachments({ maxCount, initialAttachments = [], onChange }) {
  const { isPermissionDenied, pickAssets } = usePhotoPicker();
  const [restoredAttachments] = useState(() =>
    initialAttachments.map((attachment) => restoreAttachment(attachment, new Date())),
  );
  const [attachments, setAttachments] = useState(restoredAttachments);
  const [rejections, setRejections] = useState([]);
  const uploadingAttachment = attachments.find(isAwaitingUpload);
  const uploadProgress = usePhotoUpload(uploadingAttachment, handleUploadSettled);

  const reportChange = useEffectEvent(() => onChange?.(attachments));
  useEffect(() => {
    if (attachments !== restoredAttachments) reportChange();
  }, [attachments, restoredAttachments]);

  function replaceAttachment(replacement) {
    setAttachments((current) =>
      current.map((attachment) => (attachment.key === replacement.key ? replacement : attachment)),
    );
  }

  function removeAttachment({ key }) {
    setAttachments((current) => current.filter((attachment) => attachment.key !== key));
  }

  function addRejection(code, fileName) {
    setRejections((current) => [...current, { key: createId(), code, fileName }]);
  }

  function handleUploadSettled(attachment, { data: photo, error }) {
    if (photo) {
      replaceAttachment({ ...attachment, photo, uploadedAt: Date.now() });
    } else if (INVALID_PHOTO_CODES.includes(error.code)) {
      removeAttachment(attachment);
      addRejection(error.code, attachment.asset.fileName);
    } else {
      replaceAttachment({ ...attachment, errorCode: error.code ?? 'internal_error' });
    }
  }

  async function addPhotos() {
    setRejections([]);
    try {
      const assets = await pickAssets(maxCount - attachments.length);
      const newAttachments = assets.map(createAssetAttachment);
      setAttachments((current) => [...current, ...newAttachments].slice(0, maxCount));
    } catch {
      // The iOS picker rejects the whole selection when it cannot read one file.
      addRejection('photo_corrupt');
    }
  }

  return {
    attachments,
    rejections,
    maxCount,
    isPermissionDenied,
    photoIds: attachments.flatMap(({ photo }) => (photo ? [photo.id] : [])),
    isUploading: Boolean(uploadingAttachment),
    hasFailedUpload: attachments.some((attachment) => attachment.errorCode),
    addPhotos,
    removeAttachment,
    getUploadProgress: (attachment) => (attachment === uploadingAttachment ? uploadProgress : 0),
    retryUpload: (attachment) => replaceAttachment(resetUpload(attachment)),
    moveAttachment: (fromIndex, toIndex) =>
      setAttachments((current) => reorderItems(current, fromIndex, toIndex)),
  };
}
