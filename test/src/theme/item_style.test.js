import {
  cascadeStyle,
  hasOwnStyle,
  INHERITED_STYLE,
  listMixedFields,
  resolveStyle,
} from '../../../src/theme/item_style';

describe('cascadeStyle', () => {
  test('takes a field from the note, else its folder, else the default style', () => {
    const note = {...INHERITED_STYLE, font: 'caveat'};
    const folder = {font: 'lora', themeId: 'journal'};
    const defaultStyle = {font: 'mali', themeId: 'dawn', fontSize: 20};

    expect(cascadeStyle([note, folder, defaultStyle])).toEqual({
      font: 'caveat',
      themeId: 'journal',
      fontSize: 20,
    });
  });

  test('skips a missing folder', () => {
    expect(cascadeStyle([{}, undefined, {font: 'mali'}])).toEqual({
      font: 'mali',
    });
  });
});

test.each(['from-a-newer-version', 'constructor', 'photo:', null])(
  'resolveStyle gives the defaults for the value %j',
  value => {
    const fields = {color: value, icon: value, font: value, themeId: value};

    expect(resolveStyle(fields, false)).toMatchObject({
      color: '#33824D',
      icon: 'folder',
      font: 'inter',
      fontSize: 17,
      themeId: 'plain',
    });
  },
);

test.each([
  [{}, false],
  [{fontSize: 20}, true],
])('hasOwnStyle of a note with %j is %s', (fields, expected) => {
  expect(hasOwnStyle({...INHERITED_STYLE, title: 'A', ...fields})).toBe(
    expected,
  );
});

test('listMixedFields lists only the style fields that differ', () => {
  const notes = [
    {title: 'A', font: 'lora', themeId: 'dawn'},
    {title: 'B', font: 'lora', themeId: null},
  ];

  expect(listMixedFields(notes)).toEqual(['themeId']);
});
