import {countCharacters, countWords} from '../../../src/rules/word_count';

test.each([
  ['', 0],
  ['It’s a well-known  fact\n— really', 5],
  ['周五和Anna开会。', 6],
  ['내일 우유를 사기', 3],
])('"%s" has %i words', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

test('an emoji is one character, and a line break is none', () => {
  expect(countCharacters('a 👨‍👩‍👧\nb')).toBe(4);
});
