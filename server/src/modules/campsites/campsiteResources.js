import { capitalize, memoize, pick } from 'lodash-es';
import { romanizeText } from './romanization.js';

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

/** The columns that toCampsiteSummary reads. */
export const SUMMARY_COLUMNS = [...SUMMARY_FIELDS, 'isClosed', 'closedUntil'];

/** 가평군 becomes Gapyeong. A two-syllable name such as 중구 keeps its suffix. */
const romanizeDistrict = memoize((district) =>
  capitalize(romanizeText(district.replace(/(?<=..)[시군구]$/, ''))),
);

/** `currentDate` is the Seoul date; a closure ends after `closedUntil`. */
export function toCampsiteSummary(row, currentDate) {
  return {
    ...pick(row, SUMMARY_FIELDS),
    romanizedDistrict: romanizeDistrict(row.district),
    isClosed: row.isClosed && (row.closedUntil === null || row.closedUntil >= currentDate),
  };
}

export function toCampsiteSearchResult(row, currentDate) {
  return {
    ...toCampsiteSummary(row, currentDate),
    distanceKm: row.distanceKm ?? null,
    isImported: row.sourceId !== null,
  };
}

export function toCampsite(row, currentDate) {
  return {
    ...toCampsiteSummary(row, currentDate),
    ...pick(row, DETAIL_FIELDS),
    isImported: row.sourceId !== null,
  };
}
