import {graphemeSegments} from 'unicode-segmenter/grapheme';

// Below the combining marks at U+0300, only CR LF forms a longer grapheme.
const SINGLE_UNIT_GRAPHEMES_PATTERN = /^[\n -\u02ff]*$/;

/** Returns the first `maxLength` user-perceived characters of `text`. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  if (SINGLE_UNIT_GRAPHEMES_PATTERN.test(text.slice(0, maxLength + 1))) {
    return text.slice(0, maxLength);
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

/** Like truncateText, and appends an ellipsis if anything was removed. */
export function ellipsizeText(text, maxLength) {
  const truncatedText = truncateText(text, maxLength);
  return truncatedText === text ? text : `${truncatedText}…`;
}
