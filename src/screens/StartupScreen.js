import {observer} from 'mobx-react';
import {ScrollView, StyleSheet} from 'react-native';
import {useArchiveImport} from '../components/backup/use_archive_import';
import {Button} from '../components/controls/button';
import {Text} from '../components/controls/text';
import {useStores} from '../components/hooks/use_stores';
import {ErrorState} from '../components/layout/error_state';
import {Screen} from '../components/layout/screen';

/** Shown until the library is open, and with the reason if it does not open. */
export const StartupScreen = observer(function StartupScreen() {
  const root = useStores();
  const importArchive = useArchiveImport();
  return (
    <Screen>
      {root.startup_error && (
        <ScrollView contentContainerStyle={styles.content}>
          <ErrorState
            title="Your notes didn’t open"
            error={root.startup_error}
            onRetry={root.start}>
            <Button
              label="Restore a backup"
              variant="secondary"
              onPress={() => importArchive({modes: ['replace']})}
            />
            <Text variant="caption" tone="muted" style={styles.caption}>
              Nothing has been deleted, and restoring deletes nothing.
            </Text>
          </ErrorState>
        </ScrollView>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  caption: {textAlign: 'center'},
});
