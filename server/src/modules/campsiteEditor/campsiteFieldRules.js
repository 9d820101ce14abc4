import { mapValues, uniqBy } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import { isWebUrl } from '../../utils/webUrls.js';

const PHOTO_PATH_PATTERN = /^\/photos\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Returns the id in the `url` of an uploaded photo, or undefined for any other URL. */
export function parsePhotoId(url) {
  return url.match(PHOTO_PATH_PATTERN)?.[1];
}

function normalizeText(text) {
  return text.normalize('NFC').trim();
}

function normalizeNullableText(text) {
  return normalizeText(text) || null;
}

function normalizeWebUrl(text, fieldName) {
  const url = URL.parse(text);
  // URL.parse would percent-encode any words that follow the address.
  if (isWebUrl(url) && !/\s/.test(text.trim())) return url.href;
  throw new ApiError('url_invalid', `${fieldName} must be an http or https URL, received ${text}`);
}

/** RFC 3339 allows values, such as a leap second, that Date cannot represent. */
function parseTime(text, fieldName) {
  const time = new Date(text);
  if (!Number.isNaN(time.getTime())) return time;
  throw new ApiError('invalid_request', `${fieldName} must be a valid time, received ${text}`);
}

function normalizePhotoUrl(url, index) {
  return parsePhotoId(url) ? url : normalizeWebUrl(url, `photos[${index}]`);
}

function normalizeSocialLink({ kind, url, title }, index) {
  return {
    kind,
    url: normalizeWebUrl(url, `socialLinks[${index}].url`),
    title: normalizeRequiredText(`socialLinks[${index}].title`, title),
  };
}

const NORMALIZERS_BY_FIELD = {
  name: (name) => normalizeRequiredText('name', name),
  district: normalizeText,
  address: normalizeText,
  tagline: normalizeNullableText,
  description: normalizeNullableText,
  phone: normalizeNullableText,
  reservationUrl: normalizeWebUrl,
  reservationOpensAt: parseTime,
  photos: (urls) => urls.map(normalizePhotoUrl),
  socialLinks: (links) => uniqBy(links.map(normalizeSocialLink), 'url'),
};

/** Applies the rules that the contract's CampsiteChanges schema cannot express. */
export function normalizeCampsiteFields(fields) {
  return mapValues(fields, (value, fieldName) => {
    const normalizeValue = NORMALIZERS_BY_FIELD[fieldName];
    return normalizeValue && value !== null ? normalizeValue(value, fieldName) : value;
  });
}
