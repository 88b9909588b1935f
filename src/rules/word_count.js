import {countGraphemes} from 'unicode-segmenter/grapheme';

// As in word processors, each Chinese or Japanese character counts as a word.
const CJK_CHARACTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

export function countWords(text) {
  return text
    .replace(CJK_CHARACTER_PATTERN, ' $& ')
    .split(/\s+/)
    .filter(token => WORD_CHARACTER_PATTERN.test(token)).length;
}

export function countCharacters(text) {
  return countGraphemes(text.replaceAll('\n', ''));
}
