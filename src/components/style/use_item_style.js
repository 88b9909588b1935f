import {useMemo} from 'react';
import {cascadeStyle, resolveStyle} from '../../theme/item_style';
import {useStores} from '../hooks/use_stores';
import {useTheme} from '../hooks/use_theme';

/**
 * Returns the style of the first of `sources`, which follows the later ones and
 * then the default style. The calling component must be an observer.
 */
export function useItemStyle(...sources) {
  const {defaultStyle} = useStores().settings;
  const {isDark} = useTheme();
  const {color, icon, font, fontSize, themeId} = cascadeStyle([
    ...sources,
    defaultStyle,
  ]);
  return useMemo(
    () => resolveStyle({color, icon, font, fontSize, themeId}, isDark),
    [color, icon, font, fontSize, themeId, isDark],
  );
}

export function useFolderStyle(folder) {
  return useItemStyle(folder);
}

export function useNoteStyle(note) {
  return useItemStyle(note, useStores().folders.getFolder(note?.folderId));
}
