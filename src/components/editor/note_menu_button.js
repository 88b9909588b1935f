import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import FileClock from 'lucide-react-native/icons/file-clock';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ListRestart from 'lucide-react-native/icons/list-restart';
import ListX from 'lucide-react-native/icons/list-x';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import WholeWord from 'lucide-react-native/icons/whole-word';
import {observer} from 'mobx-react';
import {MenuButton} from '../controls/menu_button';
import {useStores} from '../hooks/use_stores';
import {useMenuActions} from './use_menu_actions';
import {usePictureActions} from './use_picture_actions';

export const NoteMenuButton = observer(function NoteMenuButton({
  session,
  color,
}) {
  const {commands, page} = useStores().editor;
  const actions = useMenuActions(session);
  const {deletePicture} = usePictureActions(session);
  const editingItems = [
    {
      label: 'Read-only',
      icon: BookOpen,
      onPress: () => commands.setReadOnly(true),
    },
    {
      label: 'Find and replace',
      icon: Search,
      onPress: () => page.addRequest({name: 'find'}),
    },
    session.has_pictures && {
      label: 'Delete image',
      icon: ImageMinus,
      onPress: deletePicture,
    },
    session.has_checked_items && {
      label: 'Clear checked',
      icon: ListX,
      onPress: () => page.runCommand('clearChecked'),
    },
  ];
  const readingItems = [
    {label: 'Copy all', icon: Copy, onPress: () => commands.copyAll()},
  ];
  return (
    <MenuButton
      color={color}
      items={[
        ...(session.note.readOnly ? readingItems : editingItems),
        session.has_checked_items && {
          label: 'Uncheck all',
          icon: ListRestart,
          onPress: () => page.runCommand('uncheckAll'),
        },
        {
          label: 'Earlier versions',
          icon: FileClock,
          onPress: actions.showVersions,
        },
        {label: 'Word count', icon: WholeWord, onPress: actions.showWordCount},
        {label: 'Share', icon: Share, onPress: actions.shareNote},
        {label: 'Print', icon: Printer, onPress: actions.printNote},
        {label: 'Move', icon: FolderInput, onPress: actions.moveNote},
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: actions.trashNote,
        },
      ]}
    />
  );
});
