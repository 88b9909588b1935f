import {
  isolateText,
  isRightToLeft,
  quoteName,
} from '../../../src/rules/text_direction';

test.each([
  ['חלב', true],
  ['2 كيلو rice', true],
  ['Buy חלב', false],
  ['牛乳', false],
  ['12', false],
  ['', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('isolateText returns left-to-right text unchanged', () => {
  expect(isolateText('Work')).toBe('Work');
});

test('isolateText isolates text that only ends in right-to-left letters', () => {
  expect(isolateText('Buy חלב')).toBe('\u200E\u2068Buy חלב\u2069');
});

test('quoteName puts the quotation marks outside the isolate', () => {
  expect(quoteName('חלב')).toBe('“\u200E\u2068חלב\u2069”');
});
