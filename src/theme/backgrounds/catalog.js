// A description has a `light` and a `dark` form, `{fill, marks, ink}`, where
// `fill` is one colour or a gradient's stops. Its pattern, if any, is a fixed
// `tile`, or comes from `buildTile(lineHeight)` if it follows the text's lines.
import {DARKS} from './darks';
import {GRADIENTS} from './gradients';
import {PAPERS} from './papers';
import {PRINTS} from './prints';

export const DEFAULT_BACKGROUND_ID = 'plain';
export const GRADIENT_ANGLE = 160;

export const BACKGROUND_GROUPS = [
  {name: 'Paper', backgrounds: PAPERS},
  {name: 'Pattern', backgrounds: PRINTS},
  {name: 'Gradient', backgrounds: GRADIENTS},
  {name: 'Dark', backgrounds: DARKS},
];

export const BACKGROUNDS = BACKGROUND_GROUPS.flatMap(
  group => group.backgrounds,
);

/** A few from each group, which the picker shows first. */
export const FEATURED_BACKGROUND_IDS = [
  'plain',
  'journal',
  'dotted',
  'graph',
  'sticky',
  'picnic',
  'dawn',
  'blueprint',
  'chalk',
];
