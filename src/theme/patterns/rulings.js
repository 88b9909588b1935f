// Tiles that are one line of text high, with a rule or marks at the bottom.
import {createDot, createFill, createStroke, createTile} from './shapes';

const UNALIGNED_CELL_SIZE = 18;
const RULE_TILE_WIDTH = 32;

function createRule(lineHeight, width, mark) {
  return createFill(`M0 ${lineHeight - 1}h${width}v1H0z`, mark);
}

function createGridLines(offset, size, mark) {
  return [
    createRule(offset, size, mark),
    createFill(`M${offset - 1} 0h1v${size}h-1z`, mark),
  ];
}

/** Rules would strike through text that is not aligned to them, so none then. */
export function buildRuledTile(lineHeight) {
  if (!lineHeight) {
    return null;
  }
  return createTile(RULE_TILE_WIDTH, lineHeight, [
    createRule(lineHeight, RULE_TILE_WIDTH),
  ]);
}

export function buildDashedTile(lineHeight) {
  if (!lineHeight) {
    return null;
  }
  return createTile(8, lineHeight, [createRule(lineHeight, 5)]);
}

export function buildDottedTile(size = UNALIGNED_CELL_SIZE) {
  return createTile(size, size, [createDot(size / 2, size - 1.5, 1.4)]);
}

export function buildCrossTile(size = UNALIGNED_CELL_SIZE) {
  return createTile(size, size, [
    createStroke(`M5 ${size - 3.5}h5M7.5 ${size - 6}v5`),
  ]);
}

export function buildSquaredTile(size = UNALIGNED_CELL_SIZE) {
  return createTile(size, size, createGridLines(size, size));
}

export function buildFineSquaredTile(size = UNALIGNED_CELL_SIZE) {
  return createTile(size, size, [
    createGridLines(Math.round(size / 3), size, 1),
    createGridLines(Math.round((2 * size) / 3), size, 1),
    createGridLines(size, size),
  ]);
}
