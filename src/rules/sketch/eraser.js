import clamp from 'lodash/clamp';
import {getBounds} from './strokes';
import {toWorldPoint} from './view';

export const ERASER_RADIUS = 12;

function getDistanceToSegment([x, y], [startX, startY], [endX, endY]) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = (x - startX) * deltaX + (y - startY) * deltaY;
  const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return Math.hypot(
    x - startX - fraction * deltaX,
    y - startY - fraction * deltaY,
  );
}

function getSide([x, y], [startX, startY], [endX, endY]) {
  return (endX - startX) * (y - startY) - (endY - startY) * (x - startX);
}

function areSegmentsWithin(distance, first, second) {
  const isStraddling = ([start, end], line) =>
    getSide(start, ...line) * getSide(end, ...line) < 0;
  const hasEndNear = (ends, segment) =>
    ends.some(point => getDistanceToSegment(point, ...segment) <= distance);
  return (
    (isStraddling(first, second) && isStraddling(second, first)) ||
    hasEndNear(first, second) ||
    hasEndNear(second, first)
  );
}

/** `screenSegment` is the `[start, end]` of one movement of the eraser. */
export function isStrokeErased(stroke, view, screenSegment) {
  const {origin, scale, size, points, bounds} = stroke;
  const eraserSegment = screenSegment.map(point =>
    toWorldPoint(view, point).map(
      (value, axis) => (value - origin[axis]) * scale,
    ),
  );
  const distance = (ERASER_RADIUS * scale) / view.scale + size / 2;
  const isOutsideBounds = getBounds(eraserSegment).some(
    ([minimum, maximum], axis) =>
      maximum < bounds[axis][0] - distance ||
      minimum > bounds[axis][1] + distance,
  );
  if (isOutsideBounds) {
    return false;
  }
  return points.some((point, index) =>
    areSegmentsWithin(distance, eraserSegment, [
      point,
      points[index + 1] ?? point,
    ]),
  );
}
