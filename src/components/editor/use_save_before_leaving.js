import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useStores} from '../hooks/use_stores';
import {ConfirmSheet} from '../sheets/confirm_sheet';

const LEAVE_PROMPT = {
  title: 'This note is not saved yet',
  message:
    'Tuckleaf will keep trying, but your latest changes are lost if the app closes first.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay here',
  isDestructive: true,
};

/** Stores pending edits before the screen closes, and asks if that fails. */
export function useSaveBeforeLeaving(session) {
  const {editor, sheets} = useStores();
  const navigation = useNavigation();

  const saveAndLeave = useCallback(
    async ({data}) => {
      await editor.page.flush();
      if (
        (await session.save()) ||
        (await sheets.open(ConfirmSheet, LEAVE_PROMPT))
      ) {
        navigation.dispatch(data.action);
      }
    },
    [editor, navigation, session, sheets],
  );

  // This also cancels iOS's swipe, so it is enabled only after a failure.
  usePreventRemove(session.save_error !== null, saveAndLeave);

  // A swipe keeps the WebView until it ends, but a button destroys it at once.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK' && !event.defaultPrevented) {
          event.preventDefault();
          saveAndLeave(event);
        }
      }),
    [navigation, saveAndLeave],
  );
}
