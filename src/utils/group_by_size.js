/**
 * Splits `items`, in order, into groups of at most `maxCount` whose `size`
 * properties total at most `maxSize`. A larger item gets a group of its own.
 */
export function groupBySize(items, {maxSize, maxCount}) {
  const groups = [];
  let groupSize = Infinity;
  for (const item of items) {
    if (groupSize + item.size > maxSize || groups.at(-1).length === maxCount) {
      groups.push([]);
      groupSize = 0;
    }
    groups.at(-1).push(item);
    groupSize += item.size;
  }
  return groups;
}
