import {graphemeSegments} from 'unicode-segmenter/grapheme';

/** Returns the first `maxLength` user-perceived characters of `text`. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  let graphemeCount = 0;
  for (const {index} of graphemeSegments(text)) {
    if (graphemeCount === maxLength) {
      return text.slice(0, index);
    }
    graphemeCount += 1;
  }
  return text;
}

export function isWithinLength(text, maxLength) {
  return truncateText(text, maxLength).length === text.length;
}
