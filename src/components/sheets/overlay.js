import {useContext} from 'react';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SheetContext} from './sheet_context';
import {showKeyboardForAutoFocus} from './show_keyboard';

const ORIENTATIONS = ['portrait', 'landscape'];

/** The full-screen counterpart of Sheet. Children draw their own background. */
export function Overlay({label, onRequestClose, onShow, children}) {
  const {isOpen, upperLayer, close} = useContext(SheetContext);

  function handleShow() {
    onShow?.();
    showKeyboardForAutoFocus();
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onShow={handleShow}
      onRequestClose={onRequestClose ?? (() => close())}>
      <GestureHandlerRootView>
        {isOpen && children}
        {upperLayer}
      </GestureHandlerRootView>
    </Modal>
  );
}
