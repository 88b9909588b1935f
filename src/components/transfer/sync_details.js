import {observer} from 'mobx-react';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';
import {QueryStatus} from '../layout/query_status';
import {ScrollColumn} from '../layout/scroll_column';
import {SyncAccountSection} from './sync_account_section';
import {SyncFolders} from './sync_folders';
import {SyncProblems} from './sync_problems';
import {SyncStatusCard} from './sync_status_card';
import {SyncTargets} from './sync_targets';

export const SyncDetails = observer(function SyncDetails() {
  const {account, connection, overview} = useStores().online.sync;
  useLiveQuery(connection);
  useLiveQuery(overview);
  return (
    <ScrollColumn>
      <QueryStatus query={connection}>
        {account ? (
          <>
            <SyncStatusCard lastResult={account.lastResult} />
            <SyncProblems />
            <SyncFolders />
            <SyncAccountSection account={account} />
          </>
        ) : (
          <SyncTargets />
        )}
      </QueryStatus>
    </ScrollColumn>
  );
});
