import Send from 'lucide-react-native/icons/send';
import {observer} from 'mobx-react';
import {NavigationRow} from '../cells/navigation_row';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';

export const TransferRow = observer(function TransferRow() {
  const {account, outbox} = useStores().online;
  useLiveQuery(outbox);
  const queuedCount = outbox.entries.length;
  return (
    <NavigationRow
      label="Transfer"
      icon={Send}
      value={
        queuedCount > 0
          ? `${queuedCount} queued`
          : (account.handle ?? 'Sign in')
      }
      routeName="Transfer"
    />
  );
});
