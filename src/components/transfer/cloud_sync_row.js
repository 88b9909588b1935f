import Cloud from 'lucide-react-native/icons/cloud';
import {observer} from 'mobx-react';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {NavigationRow} from '../cells/navigation_row';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';

export const CloudSyncRow = observer(function CloudSyncRow() {
  const {sync} = useStores().online;
  useLiveQuery(sync.connection);
  const status = SYNC_TARGET_LABELS[sync.account?.target] ?? 'Off';
  return (
    <NavigationRow
      label="Cloud Sync"
      icon={Cloud}
      value={sync.connection.is_loaded && status}
      routeName="CloudSync"
    />
  );
});
