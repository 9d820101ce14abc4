// These limits equal those of the API.
export const MAX_CHECKLIST_COUNT = 30;
export const MAX_ITEM_COUNT = 200;
export const MAX_TITLE_LENGTH = 60;
export const MAX_LABEL_LENGTH = 60;
export const MAX_CATEGORY_LENGTH = 20;
export const MAX_QTY = 99;

/** Keys of `checklists.categories`. Any other category is a name that the user typed. */
export const BUILT_IN_CATEGORIES = [
  'shelter',
  'sleeping',
  'kitchen',
  'food',
  'clothing',
  'lighting',
  'safety',
  'other',
];
