import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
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

/** Stores the last keys before the screen closes, and asks if that fails. */
export function useSaveBeforeLeaving(session) {
  const {editor, sheets} = useStores();
  const navigation = useNavigation();
  const hasSaveError = session.save_error !== null;

  async function saveAndLeave({data}) {
    await editor.page.flush();
    if (
      (await session.save()) ||
      (await sheets.open(ConfirmSheet, LEAVE_PROMPT))
    ) {
      navigation.dispatch(data.action);
    }
  }

  // This also cancels iOS's swipe, so it is on only after a failure.
  usePreventRemove(hasSaveError, saveAndLeave);

  // A swipe keeps the WebView until it ends, but a button destroys it at once.
  const interceptBackButton = useEffectEvent(event => {
    if (event.data.action.type === 'GO_BACK' && !hasSaveError) {
      event.preventDefault();
      saveAndLeave(event);
    }
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event =>
        interceptBackButton(event),
      ),
    [navigation],
  );
}
