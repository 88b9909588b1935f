import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStores} from '../hooks/use_stores';
import {SheetLayer} from './sheet_layer';
import {usePresentedSheets} from './use_presented_sheets';

/** Renders the open sheets and the toast. */
export const SheetStack = observer(function SheetStack() {
  const {sheets, toasts} = useStores();
  const presentedSheets = usePresentedSheets(sheets.stack);
  const toast = toasts.current;

  // ToastBar remounts with each sheet, which would repeat the announcement.
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  return <SheetLayer presentedSheets={presentedSheets} index={0} />;
});
