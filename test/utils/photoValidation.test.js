import { isTruncatedJpeg } from '../../src/utils/photoValidation';

const START = 'ffd8';
const EXIF_WITH_THUMBNAIL = 'ffe1000affd8ffda0002ffd9';
const SCAN = 'ffda00021234';
const END = 'ffd9';

test.each([
  ['a complete JPEG', false, [START, EXIF_WITH_THUMBNAIL, SCAN, END]],
  ['a motion photo with data after the image', false, [START, SCAN, END, '0000001866747970']],
  ['a PNG', false, ['89504e470d0a1a0a']],
  ['a JPEG cut in its scan, with a complete thumbnail', true, [START, EXIF_WITH_THUMBNAIL, SCAN]],
  ['a JPEG cut in its header', true, [START, 'ffe1']],
])('isTruncatedJpeg of %s is %s', (_description, expectedResult, hexSegments) => {
  const { buffer } = Uint8Array.from(Buffer.from(hexSegments.join(''), 'hex'));

  expect(isTruncatedJpeg(buffer)).toBe(expectedResult);
});
