import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import xor from 'lodash/xor';
import { formatSeoulTime, getSeoulDate } from './seoulTime';

const DEFAULT_OPENING_TIME = '10:00';
const UNORDERED_FIELDS = ['locationTypes', 'floorTypes', 'amenities'];
const UNCONVERTED_FIELDS = ['region', 'isOutdoor', 'isClosed', 'socialLinks', ...UNORDERED_FIELDS];

/** Each group is sent whole, so that an import cannot update one half of an edited pair. */
const COUPLED_FIELD_GROUPS = [
  ['lat', 'lng'],
  ['isClosed', 'closedUntil'],
];

export const EMPTY_CAMPSITE = {
  name: '',
  region: null,
  district: '',
  address: '',
  locationTypes: [],
  floorTypes: [],
  amenities: [],
  isOutdoor: false,
  isClosed: false,
  photos: [],
  socialLinks: [],
};

/** The decimal keypad has a comma instead of a point in some regions. */
export function parseCoordinate(text) {
  return Number(text.replace(',', '.'));
}

/** Turns typed digits into a time: "930" becomes "9:30". */
export function formatTimeInput(text) {
  const digits = text.replace(/\D/g, '').slice(0, 4);
  return digits.replace(/(\d)(\d\d)$/, '$1:$2');
}

/** @param {import('../services/apiTypes').Campsite} campsite */
export function toFormValues(campsite) {
  const { reservationOpensAt: opensAt } = campsite;
  return {
    ...pick(campsite, ['name', 'district', 'address', ...UNCONVERTED_FIELDS]),
    tagline: campsite.tagline ?? '',
    description: campsite.description ?? '',
    phone: campsite.phone ?? '',
    reservationUrl: campsite.reservationUrl ?? '',
    lat: String(campsite.lat ?? ''),
    lng: String(campsite.lng ?? ''),
    openingDate: opensAt ? getSeoulDate(opensAt) : null,
    openingTime: opensAt ? formatSeoulTime(opensAt, 'time') : DEFAULT_OPENING_TIME,
    closedUntil: campsite.isClosed ? campsite.closedUntil : null,
  };
}

/** @returns {import('../services/apiTypes').CampsiteChanges} Every field. */
export function toCampsiteFields(values, photoUrls) {
  const { openingDate, openingTime } = values;
  return {
    ...pick(values, UNCONVERTED_FIELDS),
    name: values.name.trim(),
    district: values.district.trim(),
    address: values.address.trim(),
    tagline: values.tagline.trim() || null,
    description: values.description.trim() || null,
    phone: values.phone.trim() || null,
    reservationUrl: values.reservationUrl.trim() || null,
    lat: parseCoordinate(values.lat),
    lng: parseCoordinate(values.lng),
    reservationOpensAt: openingDate && `${openingDate}T${openingTime.padStart(5, '0')}:00+09:00`,
    closedUntil: values.isClosed ? values.closedUntil : null,
    photos: photoUrls,
  };
}

/** Returns only the `fields` that differ, because imports stop updating every field that is sent. */
export function getCampsiteChanges(initialFields, fields) {
  const changedNames = Object.keys(fields).filter((name) =>
    UNORDERED_FIELDS.includes(name)
      ? xor(initialFields[name], fields[name]).length > 0
      : !isEqual(initialFields[name], fields[name]),
  );
  const sentNames = changedNames.flatMap(
    (name) => COUPLED_FIELD_GROUPS.find((group) => group.includes(name)) ?? name,
  );
  return pick(fields, sentNames);
}
