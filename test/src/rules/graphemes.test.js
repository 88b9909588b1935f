import fc from 'fast-check';
import {truncateText} from '../../../src/rules/graphemes';

const CHARACTERS = [
  'a',
  ' ',
  'é',
  '1',
  '©',
  '\r',
  '\n',
  '\u0301',
  '\ufe0f',
  '\u200d',
  '👩',
  '語',
];

test('truncateText cuts where Intl.Segmenter does', () => {
  const text = fc.string({unit: fc.constantFrom(...CHARACTERS)});
  const property = fc.property(text, fc.nat(4), (value, maxLength) => {
    const graphemes = Array.from(
      new Intl.Segmenter().segment(value),
      ({segment}) => segment,
    );

    expect(truncateText(value, maxLength)).toBe(
      graphemes.slice(0, maxLength).join(''),
    );
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});
