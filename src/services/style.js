export const STYLE_SERVICES = {
  // readFontFile(fileName) resolves to a file of assets/fonts/ as base64.
  fonts: ['readFontFile'],
};

export const STYLE_VIEWS = [
  // Props: colors (evenly spaced stops), angle (in degrees, as in CSS), style.
  'Gradient',
];
