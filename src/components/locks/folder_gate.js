import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {BackButton} from '../header/back_button';
import {useStores} from '../hooks/use_stores';
import {UnlockPad} from './unlock_pad';
import {useBiometricPrompt} from './use_biometric_prompt';

/** Mounts its children only while both the app and the folder are unlocked. */
export const FolderGate = observer(function FolderGate({folderId, children}) {
  const {locks} = useStores();
  const hasFocus = useIsFocused() && !locks.is_app_locked;
  useBiometricPrompt(folderId, hasFocus);

  useLayoutEffect(() => {
    if (hasFocus) {
      locks.focusFolder(folderId);
      return () => locks.blurFolder(folderId);
    }
  }, [folderId, hasFocus, locks]);

  if (!locks.is_app_locked && !locks.isLocked(folderId)) {
    return children;
  }
  // A keypad beneath another screen would show an outdated count of tries.
  return (
    hasFocus && (
      <UnlockPad key={folderId} scope={folderId} leading={<BackButton />} />
    )
  );
});
