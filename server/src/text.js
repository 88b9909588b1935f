// The pattern below overflows the stack on megabytes of whitespace.
const MAX_SCANNED_LENGTH = 4096;

const segmenter = new Intl.Segmenter();

/**
 * Returns `text` as one trimmed line of at most `maxLength` UTF-16 code units,
 * without control characters, lone surrogates or a split grapheme.
 */
export function toSingleLine(text, maxLength) {
  const line = text
    .slice(0, MAX_SCANNED_LENGTH)
    .toWellFormed()
    .replace(/[\p{Cc}\p{Z}]+/gu, ' ')
    .trim();
  const firstExcluded = segmenter.segment(line).containing(maxLength);
  return line.slice(0, firstExcluded?.index).trimEnd();
}
