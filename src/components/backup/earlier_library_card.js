import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';
import {
  formatLibraryName,
  formatLibrarySummary,
} from '../../rules/backup_labels';
import {GAP, MARGIN} from '../../theme/tokens';
import {ListRow} from '../cells/list_row';
import {Button} from '../controls/button';
import {Card} from '../layout/card';
import {useLibraryCommands} from './use_library_commands';

const UNREADABLE_MESSAGE =
  'This version of Tuckleaf can’t open it. It is kept in case an update can.';

export function EarlierLibraryCard({library}) {
  const {deleteLibrary, switchLibrary} = useLibraryCommands();
  const {summary} = library;
  const name = formatLibraryName(library);
  return (
    <Card role="group" aria-label={name}>
      <ListRow
        label={name}
        description={
          summary ? formatLibrarySummary(summary) : UNREADABLE_MESSAGE
        }
        icon={summary?.hasAppPasscode ? Lock : Library}
      />
      {summary && (
        <View style={styles.buttons}>
          <Button
            label="Delete"
            variant="secondary"
            tone="danger"
            style={styles.button}
            onPress={() => deleteLibrary(library)}
          />
          <Button
            label="Switch back"
            variant="secondary"
            style={styles.button}
            onPress={() => switchLibrary(library)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    padding: MARGIN,
    paddingTop: 4,
  },
  button: {flexGrow: 1},
});
