import range from 'lodash/range';
import {toScreenPoint, toWorldPoint} from '../sketch/view';
import {
  getPackFileName,
  getTileKey,
  getTileLevel,
  TILE_EXTENT,
  WORLD_SIZE,
} from './geometry.mjs';

function listTileAddresses(view) {
  const {z} = getTileLevel(Math.log2(view.scale));
  const tileSize = WORLD_SIZE / 2 ** z;
  const topLeft = toWorldPoint(view, [0, 0]);
  const bottomRight = toWorldPoint(view, [view.width, view.height]);
  const [columns, rows] = [0, 1].map(axis =>
    range(
      Math.max(0, Math.floor(topLeft[axis] / tileSize)),
      Math.min(2 ** z, Math.ceil(bottomRight[axis] / tileSize)),
    ),
  );
  return columns.flatMap(x => rows.map(y => ({z, x, y, tileSize})));
}

async function loadTile(address, loadPack) {
  const {x, y, tileSize} = address;
  const key = getTileKey(address);
  const pack = await loadPack(getPackFileName(address));
  return {
    // A pack has no entry for open sea.
    ...pack[key],
    key,
    origin: [x * tileSize, y * tileSize],
    scale: TILE_EXTENT / tileSize,
  };
}

function listVisibleTowns({key, origin, scale, towns = []}, view) {
  const zoom = Math.log2(view.scale);
  return towns.flatMap(([name, tileX, tileY, minZoom, isMajor], index) => {
    if (minZoom > zoom) {
      return [];
    }
    const [x, y] = toScreenPoint(view, [
      origin[0] + tileX / scale,
      origin[1] + tileY / scale,
    ]);
    const isInView = x >= 0 && x <= view.width && y >= 0 && y <= view.height;
    return isInView ? [{key: `${key}-${index}`, name, x, y, isMajor}] : [];
  });
}

/** Resolves to what `view` shows. `loadPack(fileName)` resolves to a pack. */
export async function loadScene(view, loadPack) {
  const tiles = await Promise.all(
    listTileAddresses(view).map(address => loadTile(address, loadPack)),
  );
  const towns = tiles.flatMap(tile => listVisibleTowns(tile, view));
  return {view, tiles, towns};
}
