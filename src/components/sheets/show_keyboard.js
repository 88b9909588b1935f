import {Platform, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

// A Modal's window gains the focus shortly after onShow, and emits no event.
const WINDOW_FOCUS_DELAY_MS = 150;

function refocusInput() {
  const input = TextInput.State.currentlyFocusedInput();
  if (input && !KeyboardController.isVisible()) {
    // focus() does nothing on an input that already has the focus.
    TextInput.State.blurTextInput(input);
    TextInput.State.focusTextInput(input);
  }
}

/**
 * A Modal's onShow handler. Android shows no keyboard for `autoFocus`, because
 * that runs before the Modal's window has the focus.
 */
export function showKeyboardForAutoFocus() {
  if (Platform.OS === 'android') {
    setTimeout(refocusInput, WINDOW_FOCUS_DELAY_MS);
  }
}
