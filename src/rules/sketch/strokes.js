// A stroke keeps the screen `points` that were drawn, with the world `origin`
// and the `scale` of the view that they were drawn in.
import max from 'lodash/max';
import min from 'lodash/min';
import uniqueId from 'lodash/uniqueId';
import unzip from 'lodash/unzip';
import {getStroke} from 'perfect-freehand';
import {toWorldPoint} from './view';

const PEN_OPTIONS = {
  thinning: 0.3,
  smoothing: 0.6,
  streamline: 0.25,
  last: true,
};

const roundPoint = point => point.map(value => Math.round(value * 10) / 10);

/** Returns the SVG path of the filled outline that a pen of `size` leaves. */
export function buildStrokePath(points, size) {
  const outline = getStroke(points, {...PEN_OPTIONS, size});
  const getMidpoint = index => {
    const [x, y] = outline.at(index);
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    return roundPoint([(x + nextX) / 2, (y + nextY) / 2]);
  };
  const curves = outline.map(
    (point, index) => `Q${roundPoint(point)} ${getMidpoint(index)}`,
  );
  return `M${getMidpoint(-1)}${curves.join('')}Z`;
}

/** Returns the `[minimum, maximum]` of each axis. */
export function getBounds(points) {
  return unzip(points).map(values => [min(values), max(values)]);
}

/** Adds the fields that are computed on loading instead of being stored. */
export function addDerivedFields(stroke) {
  const path = buildStrokePath(stroke.points, stroke.size);
  return {...stroke, id: uniqueId(), path, bounds: getBounds(stroke.points)};
}

export function createStroke(view, screenPoints, {color, size}) {
  return addDerivedFields({
    color,
    size,
    origin: toWorldPoint(view, [0, 0]),
    scale: view.scale,
    points: screenPoints.map(roundPoint),
  });
}
