import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import {useLayoutEffect, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';

const ACTIONS_WIDTH = 136;
const ACTIVATION_DISTANCE = 12;
const ACTIVATION_RANGE = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
const SNAP_ANIMATION = {duration: 140};

/**
 * Reveals More and Delete when a note's row is swiped to the left. Unlike
 * gesture-handler's Swipeable, an idle row mounts one gesture and no actions.
 */
export function SwipeActions({note, onOpenMenu, style, children}) {
  const {notes} = useStores();
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  const translateX = useSharedValue(0);

  // FlashList recycles the row, so another note must not inherit the swipe.
  useLayoutEffect(() => {
    translateX.set(0);
    setIsSwiped(false);
  }, [note.id, translateX]);

  function closeActions() {
    'worklet';
    translateX.set(
      withTiming(0, SNAP_ANIMATION, isFinished => {
        // A new swipe cancels the animation, and still needs the actions.
        if (isFinished) {
          scheduleOnRN(setIsSwiped, false);
        }
      }),
    );
  }

  const gesture = usePanGesture({
    activeOffsetX: isSwiped ? ACTIVATION_RANGE : -ACTIVATION_DISTANCE,
    failOffsetY: ACTIVATION_RANGE,
    onActivate: () => scheduleOnRN(setIsSwiped, true),
    onUpdate: ({changeX}) =>
      translateX.set(clamp(translateX.get() + changeX, -ACTIONS_WIDTH, 0)),
    onDeactivate: ({translationX}) => {
      if (translationX < -ACTIVATION_DISTANCE) {
        translateX.set(withTiming(-ACTIONS_WIDTH, SNAP_ANIMATION));
      } else {
        closeActions();
      }
    },
  });

  function openMenu() {
    closeActions();
    onOpenMenu(note);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiped && (
          <View style={styles.actions}>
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
          </View>
        )}
        <Animated.View style={[style, {transform: [{translateX}]}]}>
          {children}
          {isSwiped && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              style={StyleSheet.absoluteFill}
              onPress={closeActions}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(theme => ({
  actions: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    backgroundColor: theme.sunken,
  },
  action: {width: ACTIONS_WIDTH / 2, height: '100%', borderRadius: 0},
  deleteAction: {backgroundColor: theme.danger},
}));
