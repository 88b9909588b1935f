const PHOTO_ID_PREFIX = 'photo:';

// The photo is blended over `fill`. At these opacities a pure black or white
// area still keeps 4.5:1 against every text colour.
export const PHOTO_BACKGROUND = {
  name: 'Photo',
  light: {fill: ['#FFFFFF'], photoOpacity: 0.2, ink: '#14181A'},
  dark: {fill: ['#000000'], photoOpacity: 0.32, ink: '#F7F7F7'},
};

export function buildPhotoThemeId(fileUri) {
  return PHOTO_ID_PREFIX + fileUri;
}

/** Returns null unless `themeId` is that of a photo background. */
export function getPhotoFileUri(themeId) {
  return themeId?.startsWith(PHOTO_ID_PREFIX)
    ? themeId.slice(PHOTO_ID_PREFIX.length)
    : null;
}
