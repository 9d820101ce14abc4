import { decodeHTMLStrict } from 'entities';
import { inRange, keys, pickBy } from 'lodash-es';
import { DateTime } from 'luxon';
import { isStorableText, normalizeSearchText } from '../../utils/text.js';
import { parseWebUrl } from '../../utils/webUrls.js';
import { findRegion } from './regions.js';

const KOREA_BOUNDS = { lat: [33, 39], lng: [124, 132] };
const LOCATION_TYPES_BY_NAME = new Map([
  ['산', 'mountain'],
  ['계곡', 'valley'],
  ['해변', 'beach'],
  ['호수', 'lake'],
  ['숲', 'forest'],
  ['섬', 'island'],
  ['도심', 'city'],
  ['강', 'river'],
]);
// A number with an area code, or a nationwide one such as 1588-0000. Many are truncated.
const PHONE_PATTERN = /^(0\d{1,3}[-. )]*\d{3,4}|1\d{3})[-. ]*\d{4}(?!\d)/;

function readText(record, key) {
  return decodeHTMLStrict(String(record[key] ?? ''))
    .normalize('NFC')
    .trim();
}

function readList(record, key) {
  return readText(record, key).split(/\s*,\s*/);
}

/** `addr2` often repeats a part of `addr1`. */
function readAddress(record) {
  const street = readText(record, 'addr1');
  const detail = readText(record, 'addr2');
  const isRepeated = normalizeSearchText(street).includes(normalizeSearchText(detail));
  return isRepeated ? street : `${street} ${detail}`.trim();
}

function readFloorTypes(record) {
  return keys(
    pickBy({
      grass: record.siteBottomCl1 > 0,
      gravel: record.siteBottomCl2 > 0 || record.siteBottomCl4 > 0,
      deck: record.siteBottomCl3 > 0,
      soil: record.siteBottomCl5 > 0,
    }),
  );
}

function readAmenities(record) {
  const facilities = readList(record, 'sbrsCl');
  return keys(
    pickBy({
      power: facilities.includes('전기'),
      toilet: record.toiletCo > 0,
      shower: record.swrmCo > 0,
      sink: record.wtrplCo > 0,
      store: facilities.includes('마트.편의점'),
      // 불가능 (not allowed) also contains 가능 (allowed).
      pets: readText(record, 'animalCmgCl').startsWith('가능'),
      wifi: facilities.includes('무선인터넷'),
    }),
  );
}

function readFields(record) {
  const isClosed = readText(record, 'manageSttus') === '휴장';
  return {
    sourceId: readText(record, 'contentId'),
    name: readText(record, 'facltNm'),
    region: findRegion(readText(record, 'doNm')),
    district: readText(record, 'sigunguNm'),
    address: readAddress(record),
    lat: Number(readText(record, 'mapY')),
    lng: Number(readText(record, 'mapX')),
    locationTypes: readList(record, 'lctCl').flatMap(
      (name) => LOCATION_TYPES_BY_NAME.get(name) ?? [],
    ),
    floorTypes: readFloorTypes(record),
    amenities: readAmenities(record),
    tagline: readText(record, 'lineIntro') || null,
    description: readText(record, 'intro') || null,
    phone: readText(record, 'tel').match(PHONE_PATTERN)?.[0] ?? null,
    isClosed,
    closedUntil: (isClosed && readText(record, 'hvofEnddle')) || null,
    reservationUrl: parseWebUrl(readText(record, 'resveUrl')),
    photos: [parseWebUrl(readText(record, 'firstImageUrl'))].filter(Boolean),
  };
}

function findSkipReason(fields, record) {
  const { sourceId, name, region, lat, lng, closedUntil } = fields;
  if (!sourceId) return 'missing contentId';
  if (!name) return 'missing facltNm';
  if (lat === 0 || lng === 0) return 'missing coordinates';
  if (!inRange(lat, ...KOREA_BOUNDS.lat) || !inRange(lng, ...KOREA_BOUNDS.lng)) {
    return 'mapY and mapX are not a position in South Korea';
  }
  if (!region) return `unknown doNm "${readText(record, 'doNm')}"`;
  if (closedUntil && !(DateTime.fromFormat(closedUntil, 'yyyy-MM-dd').year > 0)) {
    return `hvofEnddle "${closedUntil}" is not a YYYY-MM-DD date`;
  }
  if (!isStorableText(Object.values(fields).join()))
    return 'text contains U+0000 or an unpaired surrogate';
  return null;
}

/** Converts a GoCamping record. `skipReason` is null when `fields` can be stored. */
export function convertGoCampingRecord(record) {
  const fields = readFields(record);
  return { fields, skipReason: findSkipReason(fields, record) };
}
