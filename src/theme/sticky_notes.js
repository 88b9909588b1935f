export const STICKY_FONT = 'kalam';

/** Quick Memo's colours. Each `themeId` is the id of a background. */
export const STICKY_COLORS = [
  {themeId: 'sticky', name: 'Yellow', light: '#FFE98A', dark: '#EBD472'},
  {themeId: 'sticky-pink', name: 'Pink', light: '#FFC9D9', dark: '#EBB4C5'},
  {themeId: 'sticky-green', name: 'Green', light: '#C6EBC5', dark: '#AFD8AE'},
  {themeId: 'sticky-blue', name: 'Blue', light: '#C2E0FB', dark: '#ABCBE8'},
  {themeId: 'sticky-lilac', name: 'Lilac', light: '#DFD3F8', dark: '#C9BCE6'},
];
