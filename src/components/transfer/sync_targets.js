import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {EmptyState} from '../layout/empty_state';

/** Offers the targets while none is connected. */
export const SyncTargets = observer(function SyncTargets() {
  const {sync} = useStores().online;

  useEffect(() => {
    sync.loadTargets();
  }, [sync]);

  return (
    <EmptyState
      icon={CloudUpload}
      title="Keep a copy in the cloud"
      message="Connect an account and pick the folders to back up. Syncing never changes the notes on this phone.">
      {Object.entries(SYNC_TARGET_LABELS).map(([target, name]) =>
        sync.unconfigured_targets.includes(target) ? (
          <Text key={target} variant="caption" tone="muted">
            {name} is not set up on this server.
          </Text>
        ) : (
          <Button
            key={target}
            label={`Connect ${name}`}
            isBusy={sync.connecting_target === target}
            disabled={sync.connecting_target !== null}
            style={styles.button}
            onPress={() => sync.connectTarget(target)}
          />
        ),
      )}
    </EmptyState>
  );
});

const styles = StyleSheet.create({button: {alignSelf: 'stretch'}});
