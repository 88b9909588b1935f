import {
  addRecentColor,
  NAMED_COLORS,
  parseHexColor,
  suggestColor,
} from '../../../src/theme/colors';

describe('parseHexColor', () => {
  test.each([
    '#11AACC',
    '11aacc',
    ' #11aacc\n',
    '#1ac',
    '# 11 AA CC',
    '#11aacc;',
    '＃１１ＡＡＣＣ',
  ])('reads %j as #11AACC', text => {
    expect(parseHexColor(text)).toBe('#11AACC');
  });

  test.each(['', '#', '#12', '#1234', '#12345', '#1234567', '#GGGGGG', 'teal'])(
    'rejects %j',
    text => {
      expect(parseHexColor(text)).toBeNull();
    },
  );
});

describe('addRecentColor', () => {
  test('moves a repeated colour to the front', () => {
    expect(addRecentColor(['#111111', '#222222'], '#222222')).toEqual([
      '#222222',
      '#111111',
    ]);
  });

  test('keeps the six newest colours', () => {
    const colors = [...'123456'].map(digit => `#${digit.repeat(6)}`);

    expect(addRecentColor(colors, '#777777')).toEqual([
      '#777777',
      ...colors.slice(0, 5),
    ]);
  });

  test('ignores a named colour', () => {
    expect(addRecentColor([], NAMED_COLORS[0].hex)).toEqual([]);
  });
});

test('suggestColor gives 24 new folders 24 different colours', () => {
  const usedColors = [];
  while (usedColors.length < 24) {
    usedColors.push(suggestColor(usedColors));
  }

  expect(new Set(usedColors).size).toBe(24);
});
