// Shared by the app and by the script that cuts the tiles. World coordinates
// are Web Mercator pixels at zoom 0, so a view's scale is 2 ** zoom.

export const WORLD_SIZE = 256;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 11;

/** The coordinates of a tile's paths and towns run from 0 to TILE_EXTENT. */
export const TILE_EXTENT = 4096;

/** Tiles are cut at zoom `z`, and drawn from `minZoom` to the next level's. */
export const TILE_LEVELS = [
  {z: 0, minZoom: MIN_ZOOM},
  {z: 3, minZoom: 4},
  {z: 5, minZoom: 6},
];

export const TOWN_FONT_SIZE = 12;
/** A name is below its dot, where a pin on the town does not hide it. */
export const TOWN_LABEL_OFFSET = 18;

const TILES_PER_PACK_SIDE = 4;
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({lat, lng}) {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE));
  const northing = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return [
    WORLD_SIZE * (0.5 + lng / 360),
    WORLD_SIZE * (0.5 - northing / (2 * Math.PI)),
  ];
}

export function unprojectPoint([x, y]) {
  const northing = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lng: (x / WORLD_SIZE - 0.5) * 360,
  };
}

export function getTileLevel(zoom) {
  return TILE_LEVELS.findLast(({minZoom}) => minZoom <= zoom);
}

export function getTileKey({z, x, y}) {
  return `${z}-${x}-${y}`;
}

/** A pack is one file of neighboring tiles, by tile key. */
export function getPackFileName({z, x, y}) {
  const [packX, packY] = [x, y].map(index =>
    Math.floor(index / TILES_PER_PACK_SIDE),
  );
  return `${z}-${packX}-${packY}.json`;
}
