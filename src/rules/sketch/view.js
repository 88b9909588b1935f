// A view is `{x, y, scale, width, height}`: the world point at its center, the
// screen pixels per world unit, and its size on screen. Points are `[x, y]`.

export function toScreenPoint(view, [x, y]) {
  return [
    (x - view.x) * view.scale + view.width / 2,
    (y - view.y) * view.scale + view.height / 2,
  ];
}

export function toWorldPoint(view, [x, y]) {
  return [
    (x - view.width / 2) / view.scale + view.x,
    (y - view.height / 2) / view.scale + view.y,
  ];
}

/** Returns the SVG transform of a shape with `scale` units per world unit. */
export function getShapeTransform(view, {origin, scale}) {
  const [x, y] = toScreenPoint(view, origin);
  const factor = view.scale / scale;
  return `matrix(${factor} 0 0 ${factor} ${x.toFixed(2)} ${y.toFixed(2)})`;
}
