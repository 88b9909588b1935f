// Generates assets/map/ from Natural Earth and GeoNames data in npm packages.
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {
  getPackFileName,
  getTileKey,
  MAX_ZOOM,
  TILE_EXTENT,
  TILE_LEVELS,
  WORLD_SIZE,
} from '../src/rules/map/geometry.mjs';
import {createTileIndex} from './map/tile_paths.mjs';
import {placeTowns} from './map/towns.mjs';

const OUTPUT_DIRECTORY = new URL('../assets/map/', import.meta.url);

/** Returns `[name, x, y, minZoom, isMajor]` for each town inside the tile. */
function listTileTowns(towns, {z, x, y}) {
  const tileSize = WORLD_SIZE / 2 ** z;
  const toTileUnits = value =>
    Math.round(((value / tileSize) % 1) * TILE_EXTENT);
  return towns
    .filter(
      ({point}) =>
        Math.floor(point[0] / tileSize) === x &&
        Math.floor(point[1] / tileSize) === y,
    )
    .map(({name, point, minZoom, isMajor}) => [
      name,
      ...point.map(toTileUnits),
      minZoom,
      Number(isMajor),
    ]);
}

function buildPacks(z, towns) {
  const getTilePaths = createTileIndex(z);
  const packs = {};
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) {
      const address = {z, x, y};
      const layers = {
        ...getTilePaths(x, y),
        towns: listTileTowns(towns, address),
      };
      const entries = Object.entries(layers).filter(([, {length}]) => length);
      const pack = (packs[getPackFileName(address)] ??= {});
      if (entries.length > 0) {
        pack[getTileKey(address)] = Object.fromEntries(entries);
      }
    }
  }
  return packs;
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY);
const towns = placeTowns();
for (const [index, {z}] of TILE_LEVELS.entries()) {
  const endZoom = TILE_LEVELS[index + 1]?.minZoom ?? MAX_ZOOM + 1;
  const levelTowns = towns.filter(({minZoom}) => minZoom < endZoom);
  for (const [fileName, pack] of Object.entries(buildPacks(z, levelTowns))) {
    writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), JSON.stringify(pack));
  }
}
