import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getAssetErrorCode, isTruncatedJpeg } from '../utils/photoValidation';

const MAX_WIDTH = 1600;
const JPEG_QUALITY = 0.85;

/** Has a `code` of the API's error catalogue, as a failed request does. */
class PhotoError extends Error {
  constructor(code, cause) {
    super(`The image picker asset cannot be encoded: ${code}`, { cause });
    this.code = code;
  }
}

/** Re-encoding converts HEIC, applies the orientation and drops the GPS position. */
async function saveResizedJpeg({ uri, width }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    if (width > MAX_WIDTH) context.resize({ width: MAX_WIDTH });
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } catch (error) {
    throw new PhotoError('photo_corrupt', error);
  } finally {
    // Both hold native bitmaps, which garbage collection would free too late.
    image?.release();
    context.release();
  }
}

/** Validates an image picker `asset`, and resolves to the JPEG to upload as an ArrayBuffer. */
export async function encodePhoto(asset, photoFiles) {
  const errorCode = getAssetErrorCode(asset);
  if (errorCode) throw new PhotoError(errorCode);

  const originalFile = await photoFiles.readFile(asset.uri).catch((error) => {
    // The system can clear the picker's cache directory while a draft refers to the file.
    throw new PhotoError('photo_not_available', error);
  });
  if (isTruncatedJpeg(originalFile)) throw new PhotoError('photo_corrupt');

  const { uri } = await saveResizedJpeg(asset);
  return photoFiles.readFile(uri);
}
