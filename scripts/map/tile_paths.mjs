import GeoJSONVT from 'geojson-vt';
import {TILE_EXTENT} from '../../src/rules/map/geometry.mjs';
import {LAYERS} from './layers.mjs';

// Simplification tolerance in tile units, by the level's zoom.
const TOLERANCES = {0: 3, 3: 4, 5: 1};

/** Relative coordinates halve the size of a path. */
function formatLine([firstPoint, ...points]) {
  const steps = points
    .map(([x, y], index) => {
      const [previousX, previousY] = points[index - 1] ?? firstPoint;
      return `${x - previousX} ${y - previousY}`;
    })
    .filter(step => step !== '0 0');
  return steps.length > 0
    ? `M${firstPoint.join(' ')}l${steps.join(' ')}`.replaceAll(' -', '-')
    : '';
}

/** Returns `getTilePaths(x, y)`, which gives a tile's SVG path for each layer. */
export function createTileIndex(z) {
  // geojson-vt does not simplify at its maxZoom.
  const options = {
    extent: TILE_EXTENT,
    maxZoom: z + 1,
    tolerance: TOLERANCES[z],
  };
  // Rivers and regions would clutter the whole-world tile.
  const {rivers, regions, ...worldLayers} = LAYERS;
  const layers = z === 0 ? worldLayers : LAYERS;
  const indexes = Object.entries(layers).map(([name, geoJson]) => [
    name,
    new GeoJSONVT(geoJson, options),
  ]);
  return function getTilePaths(x, y) {
    return Object.fromEntries(
      indexes.map(([name, index]) => {
        const features = index.getTile(z, x, y)?.features ?? [];
        const lines = features.flatMap(({geometry}) => geometry);
        return [name, lines.map(formatLine).join('')];
      }),
    );
  };
}
