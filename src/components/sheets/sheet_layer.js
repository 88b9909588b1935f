import {observer} from 'mobx-react';
import {Suspense, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useStores} from '../hooks/use_stores';
import {SheetContext} from './sheet_context';
import {ToastBar} from './toast_bar';

/**
 * Renders `presentedSheets[index]`, or the toast above the last sheet.
 * Each sheet contains the next layer, because iOS presents only nested modals.
 */
export const SheetLayer = observer(function Layer({presentedSheets, index}) {
  const {sheets, toasts} = useStores();
  const sheet = presentedSheets[index];

  const controls = useMemo(() => {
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
    return {actionSheetRef, close, remove};
  }, [sheet, sheets]);

  if (!sheet) {
    return <ToastBar isAboveSheet={index > 0} />;
  }

  function handleError(error) {
    sheets.remove(sheet);
    toasts.showError(error);
  }

  const context = {
    ...controls,
    index,
    // The Modal of a removed sheet can stay mounted briefly; its content must not.
    isOpen: sheets.stack.includes(sheet),
    upperLayer: (
      <SheetLayer presentedSheets={presentedSheets} index={index + 1} />
    ),
  };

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
