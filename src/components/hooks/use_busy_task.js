import {useState} from 'react';
import {useStores} from './use_stores';

/** Returns `[isBusy, runTask]`. A failure of the async `task` is shown. */
export function useBusyTask(task) {
  const {toasts} = useStores();
  const [isBusy, setIsBusy] = useState(false);

  async function runTask(argument) {
    setIsBusy(true);
    await toasts.reportFailure(task(argument));
    setIsBusy(false);
  }

  return [isBusy, runTask];
}
