const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, soft
// hyphens, zero-width spaces and variation selectors. Other scripts' marks
// distinguish words.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|[\u00ad\u200b\u2060\ufeff]/g;

// Letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes differences of case, accent and character width. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}

/** Returns a key whose byte order sorts numbers within `name` by value. */
export function getNameSortKey(name) {
  return foldText(name.trim()).replace(
    /0*(\d+)/g,
    (match, digits) => `${String(digits.length).padStart(3, '0')}${digits}`,
  );
}
