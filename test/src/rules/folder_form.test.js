import * as v from 'valibot';
import {FOLDER_FORM_SCHEMA} from '../../../src/rules/folder_form';

const parseName = name => v.parse(FOLDER_FORM_SCHEMA, {name}).name;

test('surplus whitespace is removed from a name', () => {
  expect(parseName('  Summer \n trip ')).toBe('Summer trip');
});

test.each(['', '   '])('the name %j is refused', name => {
  expect(() => parseName(name)).toThrow('Give the folder a name.');
});

test.each(['a', '👩‍👩‍👧'])('a name of 40 × %s is accepted', character => {
  expect(parseName(character.repeat(40))).toBe(character.repeat(40));
});

test('a name of 41 characters is refused with the limit', () => {
  expect(() => parseName('a'.repeat(41))).toThrow('up to 40 characters');
});
