import {
  createDot,
  createFill,
  createStroke,
  createTile,
  transformMotif,
} from './shapes';

const LEAF_PATH = 'M0 0C-6-4-5-11 0-15C5-11 6-4 0 0z';
const SPRIG = [
  createStroke('M0 17V-4', 1.3),
  createFill('M0-3C-5-7-4-13 0-17C4-13 5-7 0-3z'),
  createFill('M0 5C-7 5-11 0-11-6C-5-6 0-1 0 5z'),
  createFill('M0 11C7 11 11 6 11 0C5 0 0 5 0 11z'),
];
const LEAF = [createFill(LEAF_PATH, 1)];

export const LEAVES = createTile(88, 88, [
  transformMotif(SPRIG, 22, 22, 30),
  transformMotif(SPRIG, 66, 66, -40),
  transformMotif(LEAF, 60, 18, 110, 0.9),
  transformMotif(LEAF, 26, 62, -130, 0.9),
]);

const HEART_PATH = 'M0 8C-14-1-6-12 0-4.5C6-12 14-1 0 8z';

export const HEARTS = createTile(64, 64, [
  transformMotif([createFill(HEART_PATH)], 16, 16, -14),
  transformMotif([createFill(HEART_PATH)], 48, 48, 14),
  transformMotif([createFill(HEART_PATH, 1)], 48, 15, 18, 0.5),
  transformMotif([createFill(HEART_PATH, 1)], 16, 47, -18, 0.5),
]);

const CLOUD = [
  createFill(
    'M-15 9a7 7 0 0 1-1-14a11 11 0 0 1 20-3a7 7 0 0 1 10 5a6 6 0 0 1 1 12z',
  ),
];

export const CLOUDS = createTile(104, 88, [
  transformMotif(CLOUD, 28, 22),
  transformMotif(CLOUD, 78, 62, 0, 0.8),
  transformMotif(CLOUD, 24, 70, 0, 0.45),
]);

const DAISY = [
  createDot(0, -6, 4.2),
  createDot(5.7, -1.9, 4.2),
  createDot(3.5, 4.9, 4.2),
  createDot(-3.5, 4.9, 4.2),
  createDot(-5.7, -1.9, 4.2),
  createDot(0, 0, 3.2, 1),
];

export const DAISIES = createTile(72, 72, [
  transformMotif(DAISY, 17, 17),
  transformMotif(DAISY, 53, 53, 30),
  transformMotif(DAISY, 55, 16, 15, 0.45),
  transformMotif(DAISY, 16, 54, 50, 0.45),
]);

const LEMON = [
  createFill(
    'M-13 0q0-2 2-2.5C-7-10 7-10 11-2.5q2 .5 2 2.5t-2 2.5C7 10-7 10-11 2.5q-2-.5-2-2.5z',
  ),
  createFill('M12-2C9-7 12-12 17-13C19-8 17-3 12-2z', 1),
];

export const LEMONS = createTile(88, 88, [
  transformMotif(LEMON, 21, 23, -25),
  transformMotif(LEMON, 66, 66, -130),
  createDot(64, 20, 1.8, 1),
  createDot(22, 66, 1.8, 1),
]);

const PAW = [
  createFill('M0-1C4-1 9 6 5 8C3 9 2 7.5 0 7.5S-3 9-5 8C-9 6-4-1 0-1z'),
  createDot(-7.5, -2, 2.3),
  createDot(-3, -6.5, 2.5),
  createDot(3, -6.5, 2.5),
  createDot(7.5, -2, 2.3),
];

export const PAWS = createTile(72, 72, [
  transformMotif(PAW, 18, 18, -20),
  transformMotif(PAW, 54, 52, 25),
]);

const RAINDROP_PATH =
  'M0-7C2-3 4.5-1 4.5 2.5a4.5 4.5 0 0 1-9 0C-4.5-1-2-3 0-7z';

export const RAINDROPS = createTile(40, 56, [
  transformMotif([createFill(RAINDROP_PATH)], 10, 14, 12),
  transformMotif([createFill(RAINDROP_PATH, 1)], 30, 42, 12, 0.8),
]);

const SPARKLE = [createFill('M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z')];
const CRESCENT = [createFill('M2-9a9 9 0 1 0 7 12a8 8 0 0 1-7-12z', 1)];

export const STARS = createTile(112, 112, [
  transformMotif(CRESCENT, 52, 17),
  transformMotif(SPARKLE, 14, 16),
  transformMotif(SPARKLE, 92, 44, 0, 0.8),
  transformMotif(SPARKLE, 22, 56, 0, 0.6),
  transformMotif(SPARKLE, 58, 76, 0, 1.1),
  transformMotif(SPARKLE, 100, 98, 0, 0.6),
  createDot(88, 12, 1.4),
  createDot(56, 48, 1.5),
  createDot(10, 84, 1.3),
  createDot(84, 72, 1.2, 1),
  createDot(32, 98, 1.8, 1),
  createDot(70, 104, 1.2),
]);

const PINE_PATH = 'M0-15l7 10H4l6 9H6l6 9H1.5v4h-3v-4H-12l6-9h-4l6-9h-3z';

export const PINES = createTile(64, 80, [
  transformMotif([createFill(PINE_PATH)], 16, 20),
  transformMotif([createFill(PINE_PATH, 1)], 48, 58, 0, 0.75),
]);

const COFFEE_BEAN = [
  createFill('M-1-9C-9-8-9 8-1 9C2 3-4-3-1-9zM1-9C9-8 9 8 1 9C4 3-2-3 1-9z'),
];

export const COFFEE_BEANS = createTile(64, 64, [
  transformMotif(COFFEE_BEAN, 15, 15, 35),
  transformMotif(COFFEE_BEAN, 47, 47, -50),
  createDot(48, 14, 1.5),
  createDot(16, 48, 1.5),
]);
