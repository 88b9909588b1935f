import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatWallClock} from '../../rules/date_labels';
import {formatSyncResult} from '../../rules/sync_result';
import {toWallDateTime} from '../../rules/wall_clock';
import {GAP, MARGIN} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {AlertText} from '../controls/alert_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../controls/progress_bar';
import {Text} from '../controls/text';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';

export const SyncStatusCard = observer(function SyncStatusCard({lastResult}) {
  const {app, online, toasts} = useStores();
  const {outbox, sync} = online;
  useLiveQuery(outbox);
  const hasFolders = sync.picked_folders.length > 0;
  const dueCount = sync.overview.result?.dueCount;
  const summary = lastResult ? formatSyncResult(lastResult) : 'Not synced yet';
  const details = [
    lastResult &&
      formatWallClock(toWallDateTime(lastResult.finishedAt), app.now),
    dueCount > 0 && `${formatCount(dueCount, 'note')} waiting`,
    !hasFolders && 'Pick a folder below',
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <Text variant="strong">{sync.is_running ? 'Syncing…' : summary}</Text>
        <Text variant="caption" tone="muted">
          {details.join(' · ') || 'No notes waiting'}
        </Text>
      </View>
      {sync.is_running ? (
        <ProgressBar label="Sync progress" fraction={sync.progress} />
      ) : (
        <AlertText message={sync.failure} />
      )}
      <Button
        label="Sync now"
        icon={RefreshCw}
        isBusy={sync.is_running}
        disabled={!hasFolders}
        onPress={() => toasts.reportFailure(sync.syncNow())}
      />
    </Card>
  );
});

const styles = StyleSheet.create({card: {gap: GAP, padding: MARGIN}});
