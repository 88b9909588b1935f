export const LIGHT_THEME = {
  isDark: false,
  canvas: '#FAF8F3',
  surface: '#FFFFFF',
  sunken: '#F0EDE5',
  line: '#E3DFD4',
  ink: '#1F2622',
  muted: '#626A64',
  accent: '#2C6A4D',
  accentTint: '#DDEDE3',
  onAccent: '#FFFFFF',
  danger: '#B9342B',
  onDanger: '#FFFFFF',
  sticky: '#FFE98A',
  onSticky: '#3A3108',
  highlight: '#FFD84D',
  // Translucent, for controls that sit on the user's own colours.
  overlay: 'rgba(31, 38, 34, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const DARK_THEME = {
  isDark: true,
  canvas: '#14191C',
  surface: '#1E2529',
  sunken: '#283136',
  line: '#323C42',
  ink: '#ECEFEC',
  muted: '#A3ADA8',
  accent: '#7CCBA2',
  accentTint: '#24402F',
  onAccent: '#0E2419',
  danger: '#FF9187',
  onDanger: '#35100C',
  sticky: '#EBD472',
  onSticky: '#3A3108',
  highlight: '#FFD84D',
  overlay: 'rgba(236, 239, 236, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const MARGIN = 16;
export const GAP = 12;
export const RADIUS = {control: 12, card: 16, sheet: 24};
export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 720;
// The limit of the system text size for text in a box that cannot grow.
export const MAX_FIXED_BOX_FONT_SCALE = 1.4;
export const RAISED_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.2)';

/** Keeps text and forms in a centred column on wide windows. */
export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
};

// A font file is named after its PostScript name, so one fontFamily value
// selects it on both iOS and Android.
export const TYPOGRAPHY = {
  display: {fontFamily: 'Fraunces-SemiBold', fontSize: 32, lineHeight: 40},
  title: {fontFamily: 'Fraunces-SemiBold', fontSize: 21, lineHeight: 28},
  body: {fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22},
  strong: {fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22},
  // iOS misplaces the text of a single-line input that has a lineHeight.
  input: {fontFamily: 'Inter-Regular', fontSize: 16},
  detail: {fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20},
  caption: {fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18},
  label: {fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18},
};
