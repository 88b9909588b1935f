import Check from 'lucide-react-native/icons/check';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {GAP, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useOpenNote} from '../editor/use_open_note';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';

// In a draggable list the list's gesture handles a long press. A handler is
// still set, so that releasing the row does not count as a tap.
const DRAGGABLE_PROPS = {delayLongPress: 250, onLongPress() {}};

/** Opens a note on tap and its menu on long press, or toggles its selection. */
export const NoteTouchable = observer(function NoteTouchable({
  note,
  isDraggable,
  isTile,
  onOpenMenu,
  style,
  children,
  ...props
}) {
  const {folder_notes: folderNotes} = useStores();
  const styles = useStyles();
  const openNote = useOpenNote();

  if (folderNotes.is_selecting) {
    const isSelected = folderNotes.selected_ids.includes(note.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        style={[style, !isTile && styles.selectableRow]}
        onPress={() => folderNotes.toggleSelected(note.id)}
        {...props}>
        {children}
        <View
          style={[
            styles.mark,
            isTile && styles.tileMark,
            isSelected && styles.selectedMark,
          ]}>
          {isSelected && <Icon icon={Check} size={16} tone="onAccent" />}
        </View>
      </Touchable>
    );
  }

  return (
    <Touchable
      style={style}
      onPress={() => openNote({noteId: note.id})}
      onOpenMenu={() => onOpenMenu(note)}
      {...(isDraggable && DRAGGABLE_PROPS)}
      {...props}>
      {children}
    </Touchable>
  );
});

const useStyles = createThemedStyles(theme => ({
  selectableRow: {paddingRight: TOUCH_TARGET},
  mark: {
    position: 'absolute',
    top: 12,
    right: 12,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: theme.muted,
    backgroundColor: theme.surface,
  },
  tileMark: {top: -GAP / 2, right: -GAP / 2},
  selectedMark: {borderColor: theme.accent, backgroundColor: theme.accent},
}));
