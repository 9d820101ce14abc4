import sharp from 'sharp';

/** Returns a sharp pipeline of one colour, ready for `.jpeg()` or `.png()`. */
export function createSolidImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createJpegFile(imageOptions) {
  return createSolidImage(imageOptions).jpeg().toBuffer();
}

/** Files that must be refused, as `[description, error code, createFile]`. */
export const INVALID_PHOTO_CASES = [
  ['a text file', 'photo_format_unsupported', async () => Buffer.from('Tent, pegs, mallet')],
  [
    'a truncated JPEG',
    'photo_corrupt',
    async () => {
      const file = await createJpegFile({ width: 800, height: 600 });
      return file.subarray(0, file.length / 2);
    },
  ],
  [
    'an 11 MB file',
    'photo_too_large',
    async () => Buffer.concat([await createJpegFile()], 11 * 1024 * 1024),
  ],
  [
    'an image past the pixel limit',
    'photo_too_many_pixels',
    () =>
      createSolidImage({ width: 8000, height: 8000 }).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
];
