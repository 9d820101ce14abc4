import { array, number, object } from 'yup';
import {
  MAX_BODY_LENGTH,
  MAX_COOK_MINUTES,
  MAX_INGREDIENT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../config/community';
import { i18n } from '../locales/i18n';
import { createId } from './ids';
import { createPhotoAttachment } from './photoAttachments';
import { createTextSchema } from './textValidation';

const DEFAULT_SERVINGS = 2;
const BLANK_INGREDIENTS = ['', '', ''];

function getCookMinutesMessage() {
  return i18n.t('community.compose.cookMinutesInvalid', { maxMinutes: MAX_COOK_MINUTES });
}

const boardSchema = object({
  title: createTextSchema({ maxLength: MAX_TITLE_LENGTH }),
  body: createTextSchema({ maxLength: MAX_BODY_LENGTH }),
});

const recipeSchema = boardSchema.shape({
  ingredients: array(
    object({ label: createTextSchema({ minLength: 0, maxLength: MAX_INGREDIENT_LENGTH }) }),
  ).test({
    name: 'hasIngredient',
    message: () => i18n.t('community.compose.ingredientsRequired'),
    test: (rows, { path, createError }) =>
      rows.some((row) => row.label) || createError({ path: `${path}[0].label` }),
  }),
  cookMinutes: number()
    .typeError(getCookMinutesMessage)
    .integer(getCookMinutesMessage)
    .min(1, getCookMinutesMessage)
    .max(MAX_COOK_MINUTES, getCookMinutesMessage),
});

export const POST_SCHEMAS = { board: boardSchema, recipe: recipeSchema };

/** Returns `{ values, attachments }` for a Post, or for the preset fields of a new one. */
export function createDraftContent(post) {
  return {
    values: {
      title: post.title ?? '',
      body: post.body ?? '',
      topic: post.topic ?? 'campLife',
      campsite: post.campsite ?? null,
      ingredients: (post.ingredients ?? BLANK_INGREDIENTS).map((label) => ({ label })),
      servings: post.servings ?? DEFAULT_SERVINGS,
      cookMinutes: String(post.cookMinutes ?? ''),
    },
    attachments: (post.photos ?? []).map(createPhotoAttachment),
  };
}

/**
 * @param {object} values The form's values, as cast by `POST_SCHEMAS[kind]`.
 * @returns {import('../services/apiTypes').PostInput}
 */
export function createPostInput(kind, values, photoIds) {
  const { title, body, campsite, topic, servings, cookMinutes } = values;
  const sharedFields = { kind, title, body, campsiteId: campsite?.id, photoIds };
  if (kind === 'board') return { ...sharedFields, topic };

  const ingredients = values.ingredients.map((row) => row.label).filter(Boolean);
  return { ...sharedFields, ingredients, servings, cookMinutes };
}

/**
 * Returns `{ idempotencyKey, title, body, photoIds }`. A reused key replaces the post of a request
 * whose response was lost, so input that shares no content with `previousSubmission` gets a new key.
 */
export function createSubmission({ title, body, photoIds }, previousSubmission) {
  const isRetry =
    previousSubmission !== undefined &&
    (title === previousSubmission.title ||
      body === previousSubmission.body ||
      photoIds.some((photoId) => previousSubmission.photoIds.includes(photoId)));
  const idempotencyKey = isRetry ? previousSubmission.idempotencyKey : createId();
  return { idempotencyKey, title, body, photoIds };
}
