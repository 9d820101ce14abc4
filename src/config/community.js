export const POST_KINDS = ['board', 'recipe'];
export const POST_TOPICS = ['knowHow', 'questions', 'gear', 'campLife'];

/** The `maxCookMinutes` of the "Under 20 minutes" filter. */
export const QUICK_RECIPE_MAX_COOK_MINUTES = 19;

// The limits of PostInput and CommentInput in openapi.yaml.
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 5000;
export const MAX_POST_PHOTO_COUNT = 5;
export const MAX_INGREDIENT_COUNT = 30;
export const MAX_INGREDIENT_LENGTH = 60;
export const MAX_SERVINGS = 20;
export const MAX_COOK_MINUTES = 1440;
export const MAX_COMMENT_LENGTH = 1000;
