import {when} from 'mobx';
import {useCallback} from 'react';
import {useOpenNote} from '../editor/use_open_note';
import {useStores} from '../hooks/use_stores';
import {QuickMemo} from './quick_memo';

/** Returns `openQuickMemo({text, isTodo})`. */
export function useQuickMemo() {
  const {capture, sheets} = useStores();
  const openNote = useOpenNote();
  return useCallback(
    async initialValues => {
      // A link can arrive while another memo is open, which is stored first.
      while (capture.is_open) {
        sheets.removeAll();
        await when(() => !capture.is_open);
      }
      capture.open(initialValues);
      if (!capture.is_open) {
        return;
      }
      const editorParams = await sheets.open(QuickMemo);
      await capture.close();
      if (editorParams) {
        openNote(editorParams);
      }
    },
    [capture, openNote, sheets],
  );
}
