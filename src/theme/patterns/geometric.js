import {
  createDot,
  createFill,
  createStroke,
  createTile,
  transformMotif,
} from './shapes';

export const GINGHAM = createTile(32, 32, [
  createFill('M0 0h32v16H16v16H0z', 1),
  createFill('M0 0h16v16H0z'),
]);

export const POLKA_DOTS = createTile(40, 40, [
  createDot(10, 10, 6),
  createDot(30, 30, 6),
]);

export const DIAGONAL_STRIPES = createTile(40, 40, [
  createFill('M0 0h20L0 20zM40 0v20L20 40H0z'),
]);

export const WAVES = createTile(48, 32, [
  createStroke('M-24 8q12 10 24 0t24 0t24 0t24 0', 2),
  createStroke('M-24 24q12 10 24 0t24 0t24 0t24 0', 2, 1),
]);

export const HONEYCOMB = createTile(32, 56, [
  createStroke('M16 0v9L0 19v18l16 10v9M16 9l16 10v18L16 47', 1.6),
]);

export const DIAMONDS = createTile(32, 48, [
  createStroke('M0 0l32 48M32 0L0 48'),
  createDot(16, 24, 2.5, 1),
]);

export const ISOMETRIC_GRID = createTile(40, 24, [
  createStroke('M0 0l40 24M40 0L0 24M0 0v24M20 0v24M40 0v24'),
]);

const RAINBOW = [
  createStroke('M-14 6a14 14 0 0 1 28 0', 3),
  createStroke('M-9.5 6a9.5 9.5 0 0 1 19 0', 3, 1),
  createStroke('M-5 6a5 5 0 0 1 10 0', 3, 2),
];

export const RAINBOWS = createTile(80, 64, [
  transformMotif(RAINBOW, 20, 16),
  transformMotif(RAINBOW, 60, 48),
]);

export const FIBERS = createTile(72, 72, [
  createStroke(
    'M5 9l6 2M40 5l3 5M58 22l7-2M22 30l-2 6M44 44l6 1M9 55l4-4M33 62l6 3M63 58l1 6',
  ),
  createStroke(
    'M24 13l5-3M38 26l5 2M6 33l4 3M60 39l3-4M24 49l5 1M49 66l4-3',
    1,
    1,
  ),
  createDot(55, 9, 0.9),
  createDot(13, 22, 0.8),
  createDot(33, 39, 0.9),
  createDot(18, 66, 0.8),
  createDot(52, 54, 0.7),
]);

export const CONFETTI = createTile(88, 88, [
  createStroke('M8 12l6 5M56 38l-3 7M26 76l7-2', 3),
  createDot(76, 70, 2.4),
  createStroke('M40 10q3-5 6 0t6 0M8 54l2 7M78 44l5 4', 2.5, 1),
  createDot(48, 62, 2.4, 1),
  createStroke('M74 12l-4 7M26 40q5 0 4 5t4 5M58 80l5 3', 2.5, 2),
  createDot(28, 24, 2.4, 2),
  createDot(9, 80, 1.8, 2),
]);

export const TERRAZZO = createTile(96, 96, [
  createFill(
    'M8 10l13-4 6 10-9 8-10-4zM66 58l12 2 2 11-11 3-5-7zM46 88l5-2 2 5-5 2z',
  ),
  createFill(
    'M56 12l11-5 6 9-7 8zM14 66l10-6 8 9-5 11-11-2zM84 38l6 1-1 6-6-2z',
    1,
  ),
  createFill(
    'M36 36l12-3 4 9-10 8-7-5zM80 84l8-3 3 7-8 3zM6 42l5-2 3 5-6 3zM84 8l5 2-2 5-4-2z',
    2,
  ),
  createDot(38, 14, 1.6, 1),
  createDot(66, 38, 2),
  createDot(48, 68, 1.8, 2),
  createDot(8, 88, 1.8),
]);
