import FolderInput from 'lucide-react-native/icons/folder-input';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {useTheme} from '../hooks/use_theme';
import {useNoteCommands} from '../notes/use_note_commands';
import {HeaderBar} from './header_bar';

export const SelectionHeader = observer(function SelectionHeader() {
  const {folder_notes: folderNotes, notes} = useStores();
  const theme = useTheme();
  const commands = useNoteCommands();
  const selectedNotes = folderNotes.selected_notes;
  const actions = [
    {label: 'Note style', icon: Palette, run: commands.restyleNotes},
    {label: 'Move', icon: FolderInput, run: commands.moveNotes},
    {label: 'Delete', icon: Trash, run: notes.trashNotes},
  ];

  async function runAction(action) {
    if (await action.run(selectedNotes)) {
      folderNotes.endSelection();
    }
  }

  return (
    <HeaderBar backgroundColor={theme.accentTint}>
      <IconButton
        icon={X}
        label="Stop selecting"
        onPress={() => folderNotes.endSelection()}
      />
      <Text variant="strong" role="heading" style={styles.count}>
        {selectedNotes.length} selected
      </Text>
      {actions.map(action => (
        <IconButton
          key={action.label}
          icon={action.icon}
          label={action.label}
          disabled={selectedNotes.length === 0}
          onPress={() => runAction(action)}
        />
      ))}
    </HeaderBar>
  );
});

const styles = StyleSheet.create({count: {flex: 1}});
