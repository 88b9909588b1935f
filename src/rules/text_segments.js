import sortBy from 'lodash/sortBy';

/** Splits `text` into `{text, isMarked}` segments at `{start, end}` ranges. */
export function splitAtRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const {start, end} of sortBy(ranges, 'start')) {
    segments.push(
      {text: text.slice(offset, start), isMarked: false},
      {text: text.slice(Math.max(offset, start), end), isMarked: true},
    );
    offset = Math.max(offset, end);
  }
  segments.push({text: text.slice(offset), isMarked: false});
  return segments.filter(segment => segment.text !== '');
}
