import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {APP_SCOPE} from '../../db/gate';
import {useStores} from '../hooks/use_stores';
import {AppLock} from './app_lock';
import {useBiometricPrompt} from './use_biometric_prompt';
import {usePendingAdvice} from './use_pending_advice';

/**
 * Shows the app's Lock screen. Query results are cleared by then; the
 * navigators stay mounted so that unlocking returns to the same route.
 */
export const LockBoundary = observer(function LockBoundary({children}) {
  const isLocked = useStores().locks.is_app_locked;
  useBiometricPrompt(APP_SCOPE);
  usePendingAdvice();
  return (
    <>
      <View
        aria-hidden={isLocked}
        inert={isLocked}
        collapsable={false}
        style={[styles.screens, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && <AppLock />}
    </>
  );
});

const styles = StyleSheet.create({
  screens: {flex: 1},
  // "display: none" would destroy the editor's WebView before its last save.
  hidden: {opacity: 0, pointerEvents: 'none'},
});
