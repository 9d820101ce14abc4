import { i18n } from '../locales/i18n';
import { getAttributeLabel } from './campsiteFilters';
import { joinLabels } from './labels';
import { splitLinks } from './links';
import { formatSeoulTime } from './seoulTime';

const FREE_TEXT_FIELDS = ['name', 'description', 'address', 'phone'];

function formatClosure({ isClosed, closedUntil }) {
  if (!isClosed) return i18n.t('corrections.values.open');
  if (!closedUntil) return i18n.t('corrections.values.closed');
  const date = formatSeoulTime(closedUntil, 'dayMonthYear');
  return i18n.t('corrections.values.closedUntil', { date });
}

/** Returns the campsite's value of a correction field as text, or a falsy value without one. */
export function formatFieldValue(campsite, field) {
  const value = campsite[field];
  switch (field) {
    case 'amenities':
    case 'floorTypes':
    case 'locationTypes':
      return joinLabels(value.map((attribute) => getAttributeLabel(field, attribute)));
    case 'isOutdoor':
      return i18n.t(value ? 'corrections.values.outdoor' : 'corrections.values.notOutdoor');
    case 'reservationOpensAt':
      return value && formatSeoulTime(value, 'dayMonthTime');
    case 'closure':
      return formatClosure(campsite);
    case 'photos':
      return value.length > 0 && i18n.t('corrections.values.photoCount', { count: value.length });
    case 'socialLinks':
      return value.map((link) => link.title).join('\n');
    case 'description':
      return campsite.description ?? campsite.tagline;
    case 'position':
      return `${campsite.lat.toFixed(5)}, ${campsite.lng.toFixed(5)}`;
    default:
      return value;
  }
}

export function findWebUrl(text) {
  return splitLinks(text).find((segment) => segment.url)?.url;
}

/** Returns the part of a correction's text that can serve as the field's new value, if any. */
export function getSuggestedValue({ field, text }) {
  if (field === 'reservationUrl') return findWebUrl(text);
  return FREE_TEXT_FIELDS.includes(field) ? text : undefined;
}
