import fc from 'fast-check';
import {applyPatch, createPatch} from '../../../src/editor/text_patch';

test('a patch gives the new text after crossing the bridge as UTF-8', () => {
  const text = fc.string({unit: fc.constantFrom('a', 'b', '😀', '😁')});
  const property = fc.property(text, text, (oldText, newText) => {
    const bytes = Buffer.from(JSON.stringify(createPatch(oldText, newText)));
    expect(applyPatch(oldText, JSON.parse(String(bytes)))).toBe(newText);
  });
  fc.assert(property, {seed: 1, numRuns: 500});
});

test('a patch carries only the text that changed', () => {
  expect(createPatch('<p>one</p>', '<p>one two</p>').text).toBe(' two');
});
