import { MAX_LABEL_LENGTH, MAX_TITLE_LENGTH } from '../config/checklists';
import { CHECKLIST_TEMPLATES } from '../config/checklistTemplates';
import { i18n } from '../locales/i18n';
import { createItem, createRows, getCategoryLabel } from './checklistItems';
import { countCharacters } from './textValidation';

/** Leaves room for many later moves between two neighbours. */
const ORDER_GAP = 1_000_000;

function truncateText(text, maxLength) {
  return countCharacters(text) > maxLength
    ? `${[...text].slice(0, maxLength - 1).join('')}…`
    : text;
}

export function createTitle(text) {
  return truncateText(text, MAX_TITLE_LENGTH);
}

export function createCopyTitle(title) {
  const suffix = ` ${i18n.t('checklists.copySuffix')}`;
  return truncateText(title, MAX_TITLE_LENGTH - countCharacters(suffix)) + suffix;
}

/** Returns `{ label, category, qty }` for each item of a template, in the app's language. */
export function listTemplateEntries(templateKey) {
  return Object.entries(CHECKLIST_TEMPLATES[templateKey].items).flatMap(([category, quantities]) =>
    Object.entries(quantities).map(([itemKey, qty]) => ({
      label: i18n.t(`checklists.templateItems.${itemKey}`),
      category,
      qty,
    })),
  );
}

/** Returns a food item for each of `ingredients` that `existingItems` does not have yet. */
export function createIngredientItems(ingredients, existingItems) {
  return ingredients
    .map((ingredient) => truncateText(ingredient, MAX_LABEL_LENGTH))
    .filter((label) => !existingItems.some((item) => item.label === label))
    .map((label) => createItem({ label, category: 'food' }));
}

/** Returns an `order` before all of `checklists`. The time keeps it distinct from other phones'. */
export function getLeadingOrder(checklists, currentTimeMs) {
  return Math.min(-currentTimeMs, ...checklists.map((checklist) => checklist.order - ORDER_GAP));
}

/** Returns the `order` that moves one of the sorted `checklists`, so that no other has to sync. */
export function getMovedOrder(checklists, fromIndex, toIndex) {
  const others = checklists.filter((_checklist, index) => index !== fromIndex);
  const [previous, next] = [others[toIndex - 1], others[toIndex]];
  if (!previous) return next.order - ORDER_GAP;
  if (!next) return previous.order + ORDER_GAP;
  return (previous.order + next.order) / 2;
}

function formatRow({ item, category }) {
  if (!item) return `\n${getCategoryLabel(category)}`;
  return `[${item.checked ? 'x' : ' '}] ${item.label}${item.qty > 1 ? ` × ${item.qty}` : ''}`;
}

export function createTextFile({ title, items }) {
  // The name becomes part of a file URI, so only Latin letters, digits and Hangul are kept.
  const titleWords = title.match(/[\w가-힣]+/g) ?? ['checklist'];
  return {
    fileName: `${titleWords.join('-')}.txt`,
    text: `${[title, ...createRows(items).map(formatRow)].join('\n')}\n`,
  };
}
