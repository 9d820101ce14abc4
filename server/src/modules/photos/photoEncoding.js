import sharp from 'sharp';
import { ApiError } from '../../errors.js';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 60_000_000;

const IMAGE_BOUNDS = { width: 1600, height: 8000 };
const THUMBNAIL_BOUNDS = { width: 640, height: 1280 };

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Runs before sharp sees the file, so that none of its other decoders parses an upload. */
function assertSupportedFormat(file) {
  const isSupported = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.equals(file.subarray(0, signature.length)),
  );
  if (!isSupported) {
    throw new ApiError('photo_format_unsupported', 'The body has no JPEG or PNG signature');
  }
}

function throwCorruptPhotoError(cause) {
  throw new ApiError('photo_corrupt', 'The image data is truncated or malformed', { cause });
}

async function assertWithinPixelLimit(file) {
  // metadata() reads the header only.
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptPhotoError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'photo_too_many_pixels',
      `The image must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} × ${height}`,
    );
  }
}

/** sharp copies no EXIF, XMP or IPTC metadata to its output unless asked to. */
function encodeJpeg(file, bounds) {
  // The default, 'warning', rejects the intact JPEGs of some phone cameras.
  return sharp(file, { failOn: 'error' })
    .autoOrient()
    .resize({ ...bounds, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptPhotoError);
}

/** Validates an untrusted `file`, and returns `{ width, height, files: { image, thumbnail } }`. */
export async function encodePhoto(file) {
  assertSupportedFormat(file);
  await assertWithinPixelLimit(file);
  const { data: image, info } = await encodeJpeg(file, IMAGE_BOUNDS);
  const { data: thumbnail } = await encodeJpeg(image, THUMBNAIL_BOUNDS);
  return { width: info.width, height: info.height, files: { image, thumbnail } };
}
