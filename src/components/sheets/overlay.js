import {useContext} from 'react';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SheetContext} from './sheet_context';
import {SheetLayer} from './sheet_layer';

const ORIENTATIONS = ['portrait', 'landscape'];

/** The full-screen counterpart of Sheet. Children draw their own background. */
export function Overlay({onRequestClose, onShow, children}) {
  const {index, close} = useContext(SheetContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onShow={onShow}
      onRequestClose={onRequestClose ?? (() => close())}>
      <GestureHandlerRootView>
        {children}
        <SheetLayer index={index + 1} />
      </GestureHandlerRootView>
    </Modal>
  );
}
