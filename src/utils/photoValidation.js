const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 60_000_000;

// A JPEG marker is 0xFF followed by one of these codes.
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** The API's codes for a file that no retry can upload. */
export const INVALID_PHOTO_CODES = [
  'photo_corrupt',
  'photo_format_unsupported',
  'photo_too_large',
  'photo_too_many_pixels',
];

/** Returns the error code for an image picker asset, or null when it is within the limits. */
export function getAssetErrorCode({ fileSize, width, height }) {
  if (fileSize > MAX_BYTE_COUNT) return 'photo_too_large';
  // The picker reports a width of 0 or -1 for a file that is not an image.
  if (width <= 0) return 'photo_format_unsupported';
  if (width * height > MAX_PIXEL_COUNT) return 'photo_too_many_pixels';
  return null;
}

/**
 * Phones decode a truncated JPEG without an error and fill the rest with grey, so after
 * re-encoding the server could not detect it.
 */
export function isTruncatedJpeg(file) {
  const bytes = new Uint8Array(file);
  const hasMarker = (offset, code) => bytes[offset] === 0xff && bytes[offset + 1] === code;
  if (!hasMarker(0, START_OF_IMAGE)) return false;

  // The header segments are skipped by length, because an EXIF thumbnail has its own end marker.
  let scanOffset = 2;
  while (bytes[scanOffset] === 0xff && !hasMarker(scanOffset, START_OF_SCAN)) {
    scanOffset += 2 + ((bytes[scanOffset + 2] << 8) | bytes[scanOffset + 3]);
  }
  // The marker need not be last: a motion photo appends its video.
  for (let offset = bytes.length - 2; offset > scanOffset; offset -= 1) {
    if (hasMarker(offset, END_OF_IMAGE)) return false;
  }
  return true;
}
