import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import {observer} from 'mobx-react';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {ListRow} from '../cells/list_row';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';

export const CloudSyncRow = observer(function CloudSyncRow() {
  const {sync} = useStores().online;
  const navigation = useNavigation();
  useLiveQuery(sync.connection);
  const status = SYNC_TARGET_LABELS[sync.account?.target] ?? 'Off';
  return (
    <ListRow
      label="Cloud Sync"
      icon={Cloud}
      value={sync.connection.is_loaded && status}
      hasChevron
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
});
