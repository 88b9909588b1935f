import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {isTodo} from '../../rules/note_types';
import {GAP, MARGIN} from '../../theme/tokens';
import {useStores} from '../hooks/use_stores';
import {DoneCheckbox} from './done_checkbox';
import {NoteTouchable} from './note_touchable';
import {RowBackdrop} from './row_backdrop';
import {SwipeActions} from './swipe_actions';

/** The frame of a full-width note row: background, checkbox, tap and swipe. */
export const SwipeableNoteRow = observer(function SwipeableNoteRow({
  note,
  noteStyle,
  isDraggable,
  offersUndo,
  onOpenMenu,
  trailing,
  children,
}) {
  const {folder_notes: folderNotes} = useStores();
  const hasCheckbox = isTodo(note) && !folderNotes.is_selecting;
  return (
    <SwipeActions note={note} onOpenMenu={onOpenMenu} style={styles.row}>
      <RowBackdrop background={noteStyle.background} />
      {hasCheckbox && (
        <DoneCheckbox
          note={note}
          noteStyle={noteStyle}
          offersUndo={offersUndo}
          style={styles.checkbox}
        />
      )}
      <NoteTouchable
        note={note}
        isDraggable={isDraggable}
        onOpenMenu={onOpenMenu}
        style={[
          styles.touchable,
          hasCheckbox && styles.touchableAfterCheckbox,
        ]}>
        <View style={styles.content}>{children}</View>
        {trailing}
      </NoteTouchable>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  checkbox: {marginLeft: 4},
  touchable: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
  },
  touchableAfterCheckbox: {paddingLeft: 2},
  content: {flex: 1, gap: 1},
});
