// In note HTML, "<" occurs only at the start of a tag.
const CHECKED_ITEM_TAG = '<li data-checked="true">';
const UNCHECKED_ITEM_TAG = '<li data-checked="false">';

export function hasCheckedItems(bodyHtml) {
  return bodyHtml.includes(CHECKED_ITEM_TAG);
}

export function uncheckAllItems(bodyHtml) {
  return bodyHtml.replaceAll(CHECKED_ITEM_TAG, UNCHECKED_ITEM_TAG);
}
