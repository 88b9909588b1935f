import {useStores} from '../hooks/use_stores';
import {useTheme} from '../hooks/use_theme';

function resolveStyle(theme, {color, icon, font, fontSize, themeId}) {
  return {
    color,
    icon,
    font: font ?? 'inter',
    fontSize: fontSize ?? 17,
    themeId: themeId ?? 'plain',
    palette: {
      base: color,
      onBase: '#FFFFFF',
      tint: theme.sunken,
      shade: theme.ink,
    },
    background: {
      baseColor: theme.surface,
      ink: theme.ink,
      mutedInk: theme.muted,
      dangerInk: theme.danger,
      isDark: theme.isDark,
    },
  };
}

export function useFolderStyle(folder) {
  return resolveStyle(useTheme(), folder);
}

export function useNoteStyle(note) {
  const folder = useStores().folders.getFolder(note.folderId);
  return resolveStyle(useTheme(), {
    ...note,
    color: note.color ?? folder?.color,
    icon: note.icon ?? folder?.icon,
  });
}
