import {findLinks, parseLinkAddress} from '../../../src/rules/text_links';

function findLinkTexts(text, regionCode = 'GB') {
  return findLinks(text, regionCode).map(({start, end}) =>
    text.slice(start, end),
  );
}

describe.each(['GB', 'US', 'DE', 'KR', 'SG'])('in region %s', regionCode => {
  test.each([
    ['+1 202 555 0143', 'tel:+12025550143'],
    ['(202) 555-0143', 'tel:2025550143'],
    ['555-123-4567', 'tel:5551234567'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ])('%s dials', (number, url) => {
    expect(findLinks(`Call ${number}.`, regionCode)).toEqual([
      {start: 5, end: 5 + number.length, url},
    ]);
  });

  test.each([
    '14.03.2027',
    '2027-03-14',
    '1234.5678',
    '2027-03-14 15:30',
    '1990-2027',
    '192.168.10.100',
    '£1,250,000.00',
  ])('%s is text', text => {
    expect(findLinks(`On ${text} only`, regionCode)).toEqual([]);
  });

  test('numbers in a comma-separated list are separate', () => {
    const numbers = ['+1 202 555 0143', '(202) 555-0143', '555-123-4567'];
    const text = `${numbers.join(', ')}; then 14.03.2027, 2027-03-14, 1234.5678`;
    expect(findLinkTexts(text, regionCode)).toEqual(numbers);
  });
});

test('a local number of the device’s region dials', () => {
  expect(findLinks('020 7946 0958', 'GB')[0].url).toBe('tel:02079460958');
});

test.each(['x12', ' ext. 12', ' extension 12'])(
  '"%s" is not dialled as part of the number',
  extension => {
    expect(findLinks(`(202) 555-0143${extension}`, 'US')[0].url).toBe(
      'tel:2025550143',
    );
  },
);

test('punctuation after an address is outside its link', () => {
  const text =
    'See https://example.com/a, then https://example.com/B_(c). Mail me+x@example.com.';
  expect(findLinkTexts(text)).toEqual([
    'https://example.com/a',
    'https://example.com/B_(c)',
    'me+x@example.com',
  ]);
});

test('digits in a web address are not a phone number', () => {
  const url = 'https://example.com/?id=202-555-0143';
  expect(findLinkTexts(url)).toEqual([url]);
});

test.each([
  ['example.com/a', 'https://example.com/a'],
  ['me@example.com', 'mailto:me@example.com'],
  ['+1 202 555 0143', 'tel:+12025550143'],
  ['two words', null],
  ['file:///notes.db', null],
  ['data:text/html,page', null],
  ['', null],
])('the typed address "%s" gives %s', (address, expectedUrl) => {
  expect(parseLinkAddress(address)).toBe(expectedUrl);
});
