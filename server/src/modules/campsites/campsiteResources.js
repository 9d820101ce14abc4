import { romanize } from 'es-hangul';
import { capitalize, memoize, pick } from 'lodash-es';

const SUMMARY_FIELDS = [
  'id',
  'name',
  'region',
  'district',
  'lat',
  'lng',
  'locationTypes',
  'floorTypes',
  'amenities',
  'isOutdoor',
  'photos',
  'reservationUrl',
  'reservationOpensAt',
];
const DETAIL_FIELDS = [
  'address',
  'tagline',
  'description',
  'phone',
  'closedUntil',
  'socialLinks',
  'updatedAt',
];

/** 가평군 becomes Gapyeong. A two-syllable name such as 중구 keeps its suffix. */
const romanizeDistrict = memoize((district) =>
  capitalize(romanize(district.replace(/(?<=..)[시군구]$/, ''))),
);

/** `currentDate` is the Seoul date; a closure ends after `closedUntil`. */
export function toCampsiteSummary(row, currentDate) {
  return {
    ...pick(row, SUMMARY_FIELDS),
    romanizedDistrict: romanizeDistrict(row.district),
    isClosed: row.isClosed && (row.closedUntil === null || row.closedUntil >= currentDate),
  };
}

export function toCampsite(row, currentDate) {
  return { ...toCampsiteSummary(row, currentDate), ...pick(row, DETAIL_FIELDS) };
}
