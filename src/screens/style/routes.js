export const STYLE_SCREENS = {};
