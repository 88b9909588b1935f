import BookHeart from 'lucide-react-native/icons/book-heart';
import Cake from 'lucide-react-native/icons/cake';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {NOTE_TYPE_LABELS} from '../../rules/note_types';

const NOTE_TYPE_ICONS = {
  memo: FileText,
  todo: SquareCheck,
  checklist: ListChecks,
  shopping: ShoppingBasket,
  diary: BookHeart,
  anniversary: Cake,
};

/** Returns a menu item for each type; `currentType` makes them radios. */
export function buildNoteTypeItems(onSelect, currentType) {
  return Object.entries(NOTE_TYPE_ICONS).map(([type, icon]) => ({
    label: NOTE_TYPE_LABELS[type],
    icon,
    isChecked: currentType && type === currentType,
    onPress: () => onSelect(type),
  }));
}
