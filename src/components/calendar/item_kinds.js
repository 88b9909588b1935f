import BookHeart from 'lucide-react-native/icons/book-heart';
import Cake from 'lucide-react-native/icons/cake';
import SquareCheck from 'lucide-react-native/icons/square-check';

/** The Calendar's kinds of item; each key is also a note type. */
export const ITEM_KINDS = {
  todo: {label: 'To-do', icon: SquareCheck, light: '#2F6BD0', dark: '#6CAEEB'},
  diary: {label: 'Diary', icon: BookHeart, light: '#33824D', dark: '#7CCBA2'},
  anniversary: {
    label: 'Anniversary',
    icon: Cake,
    light: '#C73A6C',
    dark: '#EC8DB5',
  },
};

export function getKindColor(kind, {isDark}) {
  return ITEM_KINDS[kind][isDark ? 'dark' : 'light'];
}
