import {buildPreview} from '../../../src/rules/note_preview';

const buildTextPreview = text => buildPreview([{text, checked: null}]);

test('a short preview is the text itself', () => {
  expect(buildTextPreview('Milk')).toBe('Milk');
});

test('a truncated preview ends in an ellipsis', () => {
  expect(buildTextPreview('a'.repeat(201))).toBe(`${'a'.repeat(200)}…`);
});
