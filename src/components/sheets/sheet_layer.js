import {observer} from 'mobx-react';
import {Suspense, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useStores} from '../hooks/use_stores';
import {SheetContext} from './sheet_context';
import {ToastBar} from './toast_bar';

/**
 * Renders the sheet at `index` of the stack, or the toast above the last one.
 * Each sheet contains the next layer, because iOS presents only nested modals.
 */
export const SheetLayer = observer(function SheetLayer({index}) {
  const {sheets, toasts} = useStores();
  const sheet = sheets.stack[index];

  const context = useMemo(() => {
    const actionSheetRef = {current: null};
    const remove = () => sheets.remove(sheet);
    // A dismissal slides out; a choice takes effect without waiting for that.
    function close(result) {
      if (result === undefined && actionSheetRef.current) {
        actionSheetRef.current.hide();
      } else {
        sheets.remove(sheet, result);
      }
    }
    return {index, actionSheetRef, close, remove};
  }, [index, sheet, sheets]);

  if (!sheet) {
    return <ToastBar isAboveSheet={index > 0} />;
  }

  function handleError(error) {
    sheets.remove(sheet);
    toasts.showError(error);
  }

  return (
    <SheetContext key={sheet.id} value={context}>
      <ErrorBoundary fallback={null} onError={handleError}>
        <Suspense>
          <sheet.Component {...sheet.props} />
        </Suspense>
      </ErrorBoundary>
    </SheetContext>
  );
});
