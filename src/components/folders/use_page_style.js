import {useMemo} from 'react';
import {useTheme} from '../hooks/use_theme';
import {useFolderStyle} from '../style/use_item_style';

/** Returns the background behind a folder's notes, and the inks for text on it. */
export function usePageStyle(folder) {
  const theme = useTheme();
  const {background, palette, themeId} = useFolderStyle(folder);
  const isPlain = themeId === 'plain';
  const accent = isPlain ? palette.shade : background.ink;
  // mutedInk would lack contrast on PageBackdrop's shade.
  const muted = isPlain ? theme.muted : background.ink;
  return {
    background: isPlain ? null : background,
    inks: useMemo(() => ({accent, muted}), [accent, muted]),
    palette,
  };
}
