import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {isTodo} from '../../rules/note_types';
import {MARGIN} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';
import {useMenu} from '../sheets/menu_sheet';
import {DetailEditor} from './detail_editor';
import {listNoteDetails} from './note_details';

/** The editor's row of chips. `onChange` receives only the changed fields. */
export const NoteDetailsBar = observer(function NoteDetailsBar({
  note,
  background,
  isReadOnly = false,
  onChange,
  onDoneChange,
}) {
  const {app, reminders, sheets} = useStores();
  const openMenu = useMenu();
  const details = listNoteDetails(note, {
    now: app.now,
    isPermissionDenied: reminders.is_permission_denied,
  });

  function editDetail(detail) {
    if (detail.initialChanges) {
      onChange(detail.initialChanges);
    }
    sheets.open(DetailEditor, {
      Editor: detail.Editor,
      initialNote: {...note, ...detail.initialChanges},
      onChange,
    });
  }

  function openDetailsMenu() {
    openMenu(
      'Details',
      details.map(detail => ({
        label: detail.name,
        icon: detail.icon,
        value: detail.value,
        hasChevron: true,
        onPress: () => editDetail(detail),
      })),
    );
  }

  return (
    <View style={styles.bar}>
      {isTodo(note) && (
        <Chip
          label="Done"
          icon={note.done ? SquareCheck : Square}
          isSelected={note.done}
          inkColor={background.ink}
          baseColor={background.baseColor}
          onPress={() => onDoneChange(!note.done)}
        />
      )}
      {details
        .filter(detail => detail.value)
        .map(detail => (
          <Chip
            key={detail.name}
            label={detail.value}
            icon={detail.icon}
            maxWidth={detail.maxChipWidth}
            inkColor={detail.isWarning ? background.dangerInk : background.ink}
            {...(!isReadOnly && {
              'aria-label': `${detail.name}: ${detail.value}`,
              onPress: () => editDetail(detail),
            })}
          />
        ))}
      {!isReadOnly && (
        <Chip
          label="Details"
          icon={Plus}
          inkColor={background.ink}
          onPress={openDetailsMenu}
        />
      )}
    </View>
  );
});

// The chips wrap, because a scrolling row can hide one without any sign of it.
const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: MARGIN,
  },
});
