import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { reorderItems } from 'react-native-reorderable-list';
import { BUILT_IN_CATEGORIES, MAX_ITEM_COUNT } from '../config/checklists';
import { i18n } from '../locales/i18n';
import { createId } from './ids';

export function createItem({ label, category, qty = 1 }) {
  return { id: createId(), label, qty, category, checked: false };
}

export function getCategoryLabel(category) {
  return BUILT_IN_CATEGORIES.includes(category)
    ? i18n.t(`checklists.categories.${category}`)
    : category;
}

/** Returns the categories of `items` in order of first appearance. */
export function listCategories(items) {
  return uniq(items.map((item) => item.category));
}

export function getProgress(items) {
  const itemCount = items.length;
  const checkedCount = items.filter((item) => item.checked).length;
  const fraction = itemCount === 0 ? 0 : checkedCount / itemCount;
  return { itemCount, checkedCount, fraction, isComplete: fraction === 1 };
}

/** Makes the items of each category adjacent and sets `order`. Unchanged items keep their identity. */
export function normalizeItems(items) {
  const categories = listCategories(items);
  return sortBy(items, (item) => categories.indexOf(item.category)).map((item, order) =>
    item.order === order ? item : { ...item, order },
  );
}

export function setItemsChecked(items, itemIds, checked) {
  return items.map((item) => (itemIds.includes(item.id) ? { ...item, checked } : item));
}

export function removeItem(items, itemId) {
  return items.filter((item) => item.id !== itemId);
}

/** Puts `item` at `index`, in place of any item with the same id. */
export function insertItem(items, item, index) {
  const others = removeItem(items, item.id);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

/** Puts a deleted item back, unless the checklist has become full since. */
export function restoreItem(items, item) {
  return items.length < MAX_ITEM_COUNT ? insertItem(items, item, item.order) : items;
}

/** An item that changes category becomes the last of its new category. */
export function updateItem(items, item, changes) {
  const index = changes.category === item.category ? item.order : items.length;
  return insertItem(items, { ...item, ...changes }, index);
}

/** Returns the rows of the item list: for each category, a header row and then its item rows. */
export function createRows(items) {
  return listCategories(items).flatMap((category) => {
    const categoryItems = items.filter((item) => item.category === category);
    const itemRows = categoryItems.map((item, index) => ({
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === categoryItems.length - 1,
    }));
    return [{ key: `header:${category}`, category, ...getProgress(categoryItems) }, ...itemRows];
  });
}

/** Moves an item between two indexes of `createRows(items)`. It joins the category above it. */
export function moveItemRow(items, fromIndex, toIndex) {
  // Row 0 is the first header, which no item can precede.
  const rows = reorderItems(createRows(items), fromIndex, Math.max(toIndex, 1));
  const movedItems = [];
  let category;
  for (const row of rows) {
    if (row.item) movedItems.push({ ...row.item, category });
    else category = row.category;
  }
  return movedItems;
}
