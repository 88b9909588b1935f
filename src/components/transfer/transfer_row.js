import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import {observer} from 'mobx-react';
import {ListRow} from '../cells/list_row';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';

export const TransferRow = observer(function TransferRow() {
  const {account, outbox} = useStores().online;
  const navigation = useNavigation();
  useLiveQuery(outbox);
  const queuedCount = outbox.entries.length;
  return (
    <ListRow
      label="Transfer"
      icon={Send}
      value={
        queuedCount > 0
          ? `${queuedCount} queued`
          : (account.handle ?? 'Sign in')
      }
      hasChevron
      onPress={() => navigation.navigate('Transfer')}
    />
  );
});
