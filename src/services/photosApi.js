import { baseApi } from './baseApi';

/** A photo of 1 MB takes minutes on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 180_000;

const photosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to a {@link import('./apiTypes').Photo}. */
    uploadPhoto: build.mutation({
      /** @param {{ jpegFile: ArrayBuffer, onProgress: (fraction: number) => void }} upload */
      query: ({ jpegFile, onProgress }) => ({
        method: 'POST',
        url: '/photos',
        data: jpegFile,
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ loaded }) => onProgress(loaded / jpegFile.byteLength),
      }),
    }),
  }),
});

export const { useUploadPhotoMutation } = photosApi;
