// Notes store only the id; `background.isDark` selects `light` or `dark`.
// Every text colour keeps 4.5:1 on every background and on every highlight.

export const TEXT_COLORS = [
  {id: 'red', name: 'Red', light: '#A81F1A', dark: '#FFB3A9'},
  {id: 'orange', name: 'Orange', light: '#8A4000', dark: '#FFBC7D'},
  {id: 'green', name: 'Green', light: '#17622D', dark: '#93E0A0'},
  {id: 'teal', name: 'Teal', light: '#005F63', dark: '#7ADFDB'},
  {id: 'blue', name: 'Blue', light: '#154CB8', dark: '#A6CBFF'},
  {id: 'purple', name: 'Purple', light: '#722FB0', dark: '#D9BBFF'},
  {id: 'pink', name: 'Pink', light: '#A31A62', dark: '#FFB1D5'},
  {id: 'gray', name: 'Grey', light: '#52565A', dark: '#C4C8CC'},
];

export const HIGHLIGHT_COLORS = [
  {id: 'yellow', name: 'Yellow', light: '#FFD84D', dark: '#614F00'},
  {id: 'orange', name: 'Orange', light: '#FFC48F', dark: '#7A4010'},
  {id: 'green', name: 'Green', light: '#9FE3A4', dark: '#1D5B2E'},
  {id: 'blue', name: 'Blue', light: '#A5D3FF', dark: '#15509A'},
  {id: 'purple', name: 'Purple', light: '#DCC4FF', dark: '#623C94'},
  {id: 'pink', name: 'Pink', light: '#FFBBD6', dark: '#8A2F58'},
];
