import { isEqual, pick } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';

const DEFAULT_TOPIC = 'campLife';
const RECIPE_FIELD_NAMES = ['ingredients', 'servings', 'cookMinutes'];

function normalizeBoardFields(input) {
  const recipeFieldName = RECIPE_FIELD_NAMES.find((name) => input[name] !== undefined);
  if (recipeFieldName) {
    throw new ApiError('invalid_request', `${recipeFieldName} must be omitted when kind is board`);
  }
  return { topic: input.topic ?? DEFAULT_TOPIC };
}

function normalizeRecipeFields(input) {
  const missingFieldName = RECIPE_FIELD_NAMES.find((name) => input[name] === undefined);
  if (missingFieldName) {
    throw new ApiError('invalid_request', `${missingFieldName} is required when kind is recipe`);
  }
  if (input.topic) {
    throw new ApiError('invalid_request', 'topic must be omitted when kind is recipe');
  }
  return {
    ingredients: input.ingredients.map((ingredient, index) =>
      normalizeRequiredText(`ingredients[${index}]`, ingredient),
    ),
    servings: input.servings,
    cookMinutes: input.cookMinutes,
  };
}

/** Returns the column values for a PostInput. Throws when its fields do not fit its `kind`. */
export function normalizePostContent(input) {
  return {
    kind: input.kind,
    title: normalizeRequiredText('title', input.title).replace(/\s+/g, ' '),
    body: normalizeRequiredText('body', input.body),
    campsiteId: input.campsiteId ?? null,
    ...(input.kind === 'recipe' ? normalizeRecipeFields(input) : normalizeBoardFields(input)),
  };
}

/** Returns whether the Post `post` already has `content` and `photoIds` in this order. */
export function hasSameContent(post, content, photoIds) {
  const currentContent = { ...post, campsiteId: post.campsite?.id ?? null };
  const currentPhotoIds = post.photos.map((photo) => photo.id);
  return (
    isEqual(pick(currentContent, Object.keys(content)), content) &&
    isEqual(currentPhotoIds, photoIds)
  );
}

/** `row` is a row of posts or of comments. */
export function assertAuthor(row, userId) {
  if (row.userId !== userId) {
    throw new ApiError('forbidden', `User ${userId} is not the author of ${row.id}`);
  }
}
