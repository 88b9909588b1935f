import {buildSnippet} from '../../../src/rules/search_snippets';
import {parseSearchTerms} from '../../../src/rules/search_tokens';

function formatSnippet(text, query) {
  return buildSnippet(text, parseSearchTerms(query))
    .map(segment => (segment.isMarked ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['Oat milk\nButter', 'mil', 'Oat [mil]k · Butter'],
  ['buttermilk, milk', 'milk', 'buttermilk, [milk]'],
  ['Im Café', 'cafe', 'Im [Café]'],
  ['Straße 5', 'strasse', '[Straße] 5'],
  ['明天去超市买牛奶', '超市', '明天去[超市]买牛奶'],
  ['red and blue', 'blue red', '[red] and [blue]'],
])('%j searched for %j gives %j', (text, query, expected) => {
  expect(formatSnippet(text, query)).toBe(expected);
});

test('a match deep in a long note starts the snippet near it', () => {
  expect(
    formatSnippet(`${'lorem ipsum '.repeat(500)}warm the milk`, 'milk'),
  ).toBe('…ipsum warm the [milk]');
});
