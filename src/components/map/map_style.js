import {TYPOGRAPHY} from '../../theme/tokens';

// A map is saved as one picture, so its colors do not follow dark mode.
export const MAP_COLORS = {
  water: '#AFD3E6',
  land: '#F5F1E4',
  regionBorder: '#D6CDBA',
  countryBorder: '#A8918F',
  town: '#4A524C',
  majorTown: '#1F2622',
  pin: '#B9342B',
  device: '#2F6BD0',
  halo: '#FFFFFF',
};

/** The path layers of a tile, from the bottom up. */
export const MAP_LAYERS = [
  {name: 'land', fill: MAP_COLORS.land},
  {name: 'rivers', stroke: MAP_COLORS.water, width: 1.6},
  {name: 'lakes', fill: MAP_COLORS.water},
  {name: 'regions', stroke: MAP_COLORS.regionBorder, width: 1},
  {name: 'borders', stroke: MAP_COLORS.countryBorder, width: 1.2},
];

// A browser has no web fonts when it rasterizes an Svg for the snapshot.
export const MAP_FONTS = {
  regular: `${TYPOGRAPHY.body.fontFamily}, sans-serif`,
  strong: `${TYPOGRAPHY.strong.fontFamily}, sans-serif`,
};
