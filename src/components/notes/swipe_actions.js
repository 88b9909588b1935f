import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';

const ACTION_WIDTH = 68;

/** Reveals More and Delete when a note's row is swiped to the left. */
export function SwipeActions({note, onOpenMenu, children}) {
  const {notes} = useStores();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [swipedNoteId, setSwipedNoteId] = useState(null);
  const isSwiped = swipedNoteId === note.id;

  // FlashList recycles the row, so another note must not inherit the swipe.
  useEffect(() => {
    if (swipedNoteId !== null && !isSwiped) {
      swipeableRef.current.reset();
      setSwipedNoteId(null);
    }
  }, [isSwiped, swipedNoteId]);

  function openMenu() {
    swipeableRef.current.close();
    onOpenMenu(note);
  }

  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <>
          <IconButton
            icon={Ellipsis}
            label="Note menu"
            style={styles.action}
            onPress={openMenu}
          />
          <IconButton
            icon={Trash}
            label="Delete"
            tone="onDanger"
            style={[styles.action, styles.deleteAction]}
            onPress={() => notes.trashNotes([note])}
          />
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedNoteId(note.id)}
      onSwipeableClose={() => setSwipedNoteId(null)}>
      {children}
      {isSwiped && (
        <Pressable
          role="button"
          aria-label="Hide actions"
          style={StyleSheet.absoluteFill}
          onPress={() => swipeableRef.current.close()}
        />
      )}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(theme => ({
  actions: {
    width: 2 * ACTION_WIDTH,
    flexDirection: 'row',
    backgroundColor: theme.sunken,
  },
  action: {width: ACTION_WIDTH, height: '100%', borderRadius: 0},
  deleteAction: {backgroundColor: theme.danger},
}));
