import {useStores} from '../hooks/use_stores';
import {PasscodeAdviceSheet} from './passcode_advice_sheet';
import {useArchiveExport} from './use_archive_export';

/** Returns a function to call once a library's first passcode has been set. */
export function useFirstPasscodeAdvice() {
  const {backup, sheets, toasts} = useStores();
  const {exportArchive} = useArchiveExport();

  async function offerBackup() {
    const unencryptedZips = await backup.findUnencryptedZips();
    if (await sheets.open(PasscodeAdviceSheet, unencryptedZips)) {
      await exportArchive();
    }
  }

  return () => toasts.reportFailure(offerBackup());
}
