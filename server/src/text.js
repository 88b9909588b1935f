const segmenter = new Intl.Segmenter();

/**
 * Returns `text` as one trimmed line of at most `maxLength` UTF-16 code units,
 * without control characters and without splitting a grapheme.
 */
export function toSingleLine(text, maxLength) {
  const line = text.replace(/[\p{Cc}\p{Z}]+/gu, ' ').trim();
  const firstExcluded = segmenter.segment(line).containing(maxLength);
  return line.slice(0, firstExcluded?.index).trimEnd();
}
