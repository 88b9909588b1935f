// A tile is `{width, height, shapes}`. A shape is an SVG path with a `mark`,
// the index of its colour in the background's `marks`. Shapes are opaque, so
// `marks` lists every colour that text can land on.

export function createFill(d, mark = 0) {
  return {d, mark};
}

export function createStroke(d, strokeWidth = 1, mark = 0) {
  return {d, mark, strokeWidth};
}

export function createDot(x, y, radius, mark = 0) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const diameter = 2 * radius;
  return createFill(
    `M${x - radius} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0`,
    mark,
  );
}

/** Positions a copy of `motif`, a list of shapes drawn around the origin. */
export function transformMotif(motif, x, y, degrees = 0, scale = 1) {
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`;
  return motif.map(shape => ({...shape, transform}));
}

export function createTile(width, height, shapes) {
  return {width, height, shapes: shapes.flat()};
}
