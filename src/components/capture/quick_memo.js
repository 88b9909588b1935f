import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getUserMessage} from '../../rules/user_error';
import {MARGIN, RAISED_SHADOW} from '../../theme/tokens';
import {AlertText} from '../controls/alert_text';
import {IconButton} from '../controls/icon_button';
import {useIsMotionEnabled} from '../hooks/use_is_motion_enabled';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles, useTheme} from '../hooks/use_theme';
import {Overlay} from '../sheets/overlay';
import {useCloseSheet} from '../sheets/sheet_context';
import {MemoFooter} from './memo_footer';
import {MemoInput} from './memo_input';
import {StickyColorPicker} from './sticky_color_picker';

const RISE_ANIMATION = {
  animationName: {from: {opacity: 0.4, transform: [{translateY: 32}]}},
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
};

/** The sticky note. "Open in editor" makes it resolve to openNote's argument. */
export const QuickMemo = observer(function QuickMemo() {
  const {capture, locks} = useStores();
  const theme = useTheme();
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const isMotionEnabled = useIsMotionEnabled();
  const closeSheet = useCloseSheet();
  const inputRef = useRef(null);
  const paperColor = capture.sticky_color[theme.isDark ? 'dark' : 'light'];

  const focusInput = () => inputRef.current?.focus();

  async function saveAndClose() {
    if (await capture.save()) {
      closeSheet();
    }
  }

  async function continueInEditor() {
    if (await capture.save()) {
      const {stored_note: storedNote, note_fields: draft} = capture;
      closeSheet(
        storedNote ? {noteId: storedNote.id, shouldFocus: true} : {draft},
      );
    }
  }

  return (
    <Overlay
      label="Quick Memo"
      onRequestClose={saveAndClose}
      onShow={focusInput}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        <Pressable
          role="button"
          aria-label="Close"
          style={styles.scrim}
          onPress={saveAndClose}
        />
        <Animated.View
          style={[
            styles.paper,
            {backgroundColor: paperColor},
            isMotionEnabled && RISE_ANIMATION,
          ]}>
          <View style={styles.header}>
            <StickyColorPicker
              value={capture.sticky_color}
              onChange={capture.setColor}
            />
            {!locks.is_app_locked && (
              <IconButton
                icon={Maximize2}
                label="Open in editor"
                size={20}
                tone="onSticky"
                onPress={continueInEditor}
              />
            )}
          </View>
          <MemoInput inputRef={inputRef} />
          {capture.save_error && (
            <AlertText
              variant="label"
              tone="onSticky"
              style={styles.error}
              message={`Not saved yet. ${getUserMessage(capture.save_error)}`}
            />
          )}
          <MemoFooter
            paperColor={paperColor}
            onOptionChange={focusInput}
            onDone={saveAndClose}
          />
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
});

const useStyles = createThemedStyles(theme => ({
  scrim: {...StyleSheet.absoluteFill, backgroundColor: theme.scrim},
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  paper: {
    width: '90%',
    maxWidth: 680,
    height: 360,
    flexShrink: 1,
    marginVertical: 8,
    borderRadius: 6,
    borderBottomRightRadius: 28,
    boxShadow: RAISED_SHADOW,
  },
  header: {flexDirection: 'row', paddingHorizontal: 7, paddingTop: 6},
  error: {paddingHorizontal: MARGIN},
}));
