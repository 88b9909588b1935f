const LETTER_PATTERN = /\p{L}/u;
// Hebrew to Arabic Extended-A, and the presentation forms of both scripts.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// Chromium takes a line's direction from its first letter, even an isolated one.
const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** As in the Unicode bidirectional algorithm, the first letter decides. */
export function isRightToLeft(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text.match(LETTER_PATTERN)?.[0] ?? '');
}

/** Prevents right-to-left `text` from reordering the line that contains it. */
export function isolateText(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}

/** Formats a name or title that the user typed for use inside a sentence. */
export function quoteName(name) {
  return `“${isolateText(name)}”`;
}
