// A sketch is saved as one picture, so its colors do not follow dark mode.
export const PAPER_COLOR = '#FFFFFF';

export const PEN_COLORS = [
  {name: 'Black', color: '#1F2622'},
  {name: 'Red', color: '#C93B35'},
  {name: 'Orange', color: '#E8892B'},
  {name: 'Yellow', color: '#F0D23C'},
  {name: 'Green', color: '#33824D'},
  {name: 'Blue', color: '#2F6BD0'},
  {name: 'Purple', color: '#8747B8'},
];

export const PEN_SIZES = [
  {name: 'Thin', size: 3},
  {name: 'Medium', size: 6},
  {name: 'Thick', size: 14},
];

export const DEFAULT_PEN = {
  color: PEN_COLORS[0].color,
  size: PEN_SIZES[1].size,
};
