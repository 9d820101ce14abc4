import { capitalize, memoize } from 'lodash-es';
import { romanizeText } from './romanization.js';

/** The columns that toCampsiteSummary reads. */
export const SUMMARY_COLUMNS = [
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
  'isClosed',
  'closedUntil',
];

/** 가평군 becomes Gapyeong. A two-syllable name such as 중구 keeps its suffix. */
const romanizeDistrict = memoize((district) =>
  capitalize(romanizeText(district.replace(/(?<=..)[시군구]$/, ''))),
);

/** `currentDate` is the Seoul date; a closure ends after `closedUntil`. */
export function toCampsiteSummary(row, currentDate) {
  return {
    id: row.id,
    name: row.name,
    region: row.region,
    district: row.district,
    lat: row.lat,
    lng: row.lng,
    locationTypes: row.locationTypes,
    floorTypes: row.floorTypes,
    amenities: row.amenities,
    isOutdoor: row.isOutdoor,
    photos: row.photos,
    reservationUrl: row.reservationUrl,
    reservationOpensAt: row.reservationOpensAt,
    romanizedDistrict: romanizeDistrict(row.district),
    isClosed: row.isClosed && (row.closedUntil === null || row.closedUntil >= currentDate),
  };
}

export function toCampsiteSearchResult({ row, distanceKm }, currentDate) {
  return { distanceKm, isImported: row.sourceId !== null, ...toCampsiteSummary(row, currentDate) };
}

export function toCampsite(row, currentDate) {
  return {
    address: row.address,
    tagline: row.tagline,
    description: row.description,
    phone: row.phone,
    closedUntil: row.closedUntil,
    socialLinks: row.socialLinks,
    updatedAt: row.updatedAt,
    isImported: row.sourceId !== null,
    // Last, because V8 is ten times slower at adding properties after a leading spread.
    ...toCampsiteSummary(row, currentDate),
  };
}
