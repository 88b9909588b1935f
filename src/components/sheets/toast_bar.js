import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DARK_THEME, MARGIN, RADIUS, RAISED_SHADOW} from '../../theme/tokens';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {ThemeContext} from '../hooks/use_theme';

// Clears the tab bar and the Quick Memo button or add row above it.
const TAB_BAR_CLEARANCE = 140;
const KEYBOARD_CLEARANCE = 76;
const HEADER_CLEARANCE = 64;

/** Above a sheet the toast is at the top, where it covers none of the choices. */
export const ToastBar = observer(function ToastBar({isAboveSheet}) {
  const {toasts} = useStores();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const toast = toasts.current;

  if (!toast) {
    return null;
  }

  function runAction() {
    toasts.dismiss();
    toast.action.onPress();
  }

  const bottom = Math.max(
    insets.bottom + TAB_BAR_CLEARANCE,
    keyboardHeight + KEYBOARD_CLEARANCE,
  );
  return (
    <ThemeContext value={DARK_THEME}>
      <View
        style={[
          styles.anchor,
          isAboveSheet ? {top: insets.top + HEADER_CLEARANCE} : {bottom},
        ]}>
        <View role="status" style={styles.bar}>
          <Text variant="detail" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button
              label={toast.action.label}
              variant="text"
              onPress={runAction}
            />
          )}
        </View>
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    backgroundColor: DARK_THEME.line,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: 8,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
});
