import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {NoteStyleSheet} from '../style/note_style_sheet';

/** The header's main buttons: Undo, Redo and Note style, or Edit. */
export const NoteActions = observer(function NoteActions({session, color}) {
  const {editor, sheets} = useStores();
  const {commands, page} = editor;
  if (session.note.readOnly) {
    return (
      <Chip
        label="Edit"
        icon={Pencil}
        inkColor={color}
        onPress={() => commands.setReadOnly(false)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={Undo}
        label="Undo"
        color={color}
        disabled={page.isDisabled('undo')}
        onPress={() => page.runCommand('undo')}
      />
      <IconButton
        icon={Redo}
        label="Redo"
        color={color}
        disabled={page.isDisabled('redo')}
        onPress={() => page.runCommand('redo')}
      />
      <IconButton
        icon={Palette}
        label="Note style"
        color={color}
        onPress={() =>
          sheets.open(NoteStyleSheet, {
            note: session.note,
            onChange: session.changeFields,
          })
        }
      />
    </>
  );
});
