import uniqBy from 'lodash/uniqBy';
import {GLYPH_LOADERS} from '../../../../src/theme/icons/glyph_loaders';
import {resolveIcon} from '../../../../src/theme/icons/icon_ids';
import {
  ICON_SECTIONS,
  searchIcons,
} from '../../../../src/theme/icons/icon_search';

const ICONS = ICON_SECTIONS.flatMap(section => section.choices);

const searchIds = query =>
  searchIcons(query).flatMap(section => section.choices.map(({id}) => id));

test('there are at least 250 icons', () => {
  expect(ICONS.length).toBeGreaterThanOrEqual(250);
});

test('each glyph is listed exactly once', () => {
  expect(ICONS.map(({id}) => id).sort()).toEqual(
    Object.keys(GLYPH_LOADERS).sort(),
  );
});

test('no two icons have the same name', () => {
  expect(uniqBy(ICONS, 'name')).toHaveLength(ICONS.length);
});

test.each([
  ['money', 'wallet'],
  [' MONEY ', 'wallet'],
  ['mon', 'wallet'],
  ['holiday', 'plane'],
  ['vacation', 'plane'],
  ['gym', 'dumbbell'],
  ['doctor', 'stethoscope'],
  ['recipe', 'chef-hat'],
  ["chef's hat", 'chef-hat'],
  ['café', 'coffee'],
  ['dogs', 'dog'],
  ['babies', 'baby'],
  ['to-do', 'list-checks'],
  ['work', 'briefcase'],
])('%j finds %s', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('a match in the name comes before a match in the keywords', () => {
  expect(searchIds('film')).toEqual(['film', 'popcorn']);
});

test('an unmatched query gives no sections', () => {
  expect(searchIcons('xylophone')).toEqual([]);
});

describe.each(['🦊', '❤️', '👍🏽', '👩‍👩‍👧', '🇵🇹', '7️⃣'])('the emoji %s', emoji => {
  test('is offered whole when it is typed', () => {
    expect(searchIds(`my ${emoji} `)).toEqual([emoji]);
  });

  test('is a valid icon', () => {
    expect(resolveIcon(emoji)).toBe(emoji);
  });
});
