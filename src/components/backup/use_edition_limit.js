import {EDITION_LIMITS} from '../../rules/edition_limits';
import {useStores} from '../hooks/use_stores';
import {ConfirmSheet} from '../sheets/confirm_sheet';

/** Returns `explainLimit(limitName)`, for a key of EDITION_LIMITS. */
export function useEditionLimit() {
  const {edition, sheets, toasts} = useStores();
  return async function explainLimit(limitName) {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: 'That needs Tuckleaf Full',
      message: EDITION_LIMITS[limitName].explanation,
      confirmLabel: 'Get Full',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await toasts.reportFailure(edition.purchaseFull());
    }
  };
}
