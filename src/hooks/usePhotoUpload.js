import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { encodePhoto } from '../services/photoEncoding';
import { useUploadPhotoMutation } from '../services/photosApi';

/**
 * Encodes and uploads `attachment`, if there is one, and returns its progress from 0 to 1.
 * Calls `onSettled(attachment, { data, error })`, unless `attachment` changes first.
 */
export function usePhotoUpload(attachment, onSettled) {
  const { photoFiles } = useAdapters();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [progress, setProgress] = useState(0);
  const handleSettled = useEffectEvent(onSettled);

  useEffect(() => {
    if (!attachment) return undefined;
    let isCancelled = false;
    let request;

    async function uploadAttachment() {
      const jpegFile = await encodePhoto(attachment.asset, photoFiles);
      if (!isCancelled) request = uploadPhoto({ jpegFile, onProgress: setProgress });
      return request;
    }

    uploadAttachment()
      .catch((error) => ({ error }))
      .then((result) => {
        if (!isCancelled) handleSettled(attachment, result);
      });

    return () => {
      isCancelled = true;
      request?.abort();
      setProgress(0);
    };
  }, [attachment, photoFiles, uploadPhoto]);

  return progress;
}
