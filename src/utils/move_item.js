/** Returns a copy of `items` with one element moved. */
export function moveItem(items, fromIndex, toIndex) {
  return items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);
}
