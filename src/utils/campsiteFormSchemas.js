import { object, string } from 'yup';
import { i18n } from '../locales/i18n';
import { parseCoordinate } from './campsiteFormValues';
import { createTextSchema } from './textValidation';

export const MAX_DESCRIPTION_LENGTH = 5000;

const MAX_URL_LENGTH = 2000;
const WEB_URL_PATTERN = /^https?:\/\/[^\s./]+\.\S+$/i;
/** Calendar exports are often offered as webcal: links. */
const FEED_URL_PATTERN = /^(https?|webcal):\/\/\S+$/i;
const TIME_PATTERN = /^([01]?\d|2[0-3]):[0-5]\d$/;

function createOptionalTextSchema(maxLength) {
  return createTextSchema({ minLength: 0, maxLength });
}

function createUrlSchema(pattern, minLength) {
  return createTextSchema({ minLength, maxLength: MAX_URL_LENGTH }).matches(pattern, {
    excludeEmptyString: true,
    message: () => i18n.t('errors.url_invalid'),
  });
}

function createCoordinateSchema(min, max) {
  return string().test({
    name: 'range',
    message: () => i18n.t('moderation.editor.validation.range', { min, max }),
    test: (text) => parseCoordinate(text) >= min && parseCoordinate(text) <= max,
  });
}

const SCHEMAS_BY_FIELD = {
  name: { name: createTextSchema({ maxLength: 80 }) },
  description: {
    tagline: createOptionalTextSchema(200),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  },
  phone: { phone: createOptionalTextSchema(40) },
  address: {
    region: string().required(() => i18n.t('moderation.editor.validation.region')),
    district: createOptionalTextSchema(20),
    address: createOptionalTextSchema(200),
  },
  position: { lat: createCoordinateSchema(33, 39), lng: createCoordinateSchema(124, 132) },
  reservationUrl: { reservationUrl: createUrlSchema(WEB_URL_PATTERN, 0) },
  reservationOpensAt: {
    openingTime: string().when('openingDate', {
      is: Boolean,
      then: (schema) =>
        schema.matches(TIME_PATTERN, {
          message: () => i18n.t('moderation.editor.validation.time'),
        }),
    }),
  },
};

/** Validates only the editors of `fields`, so that no error can be off screen. */
export function createCampsiteSchema(fields) {
  return object(Object.assign({}, ...fields.map((field) => SCHEMAS_BY_FIELD[field])));
}

export const socialLinkSchema = object({
  url: createUrlSchema(WEB_URL_PATTERN),
  title: createTextSchema({ maxLength: 120 }),
});

export const bookingFeedSchema = object({
  url: createUrlSchema(FEED_URL_PATTERN),
  zone: string().when('kind', {
    is: 'icalendar',
    then: () => createTextSchema({ maxLength: 60 }),
    otherwise: (schema) => schema.nullable().transform(() => null),
  }),
});
