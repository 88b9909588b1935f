import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ScrollView} from 'react-native';
import {CENTERED_COLUMN} from '../../theme/tokens';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';
import {EmptyState} from '../layout/empty_state';
import {QueryStatus} from '../layout/query_status';
import {LockedFoldersNotice} from '../locks/locked_folders_notice';

/** Covers the map with the saved pins that match `query`. */
export const PinResults = observer(function PinResults({query, onChoose}) {
  const {folders, media} = useStores();
  const {pin_search} = media;
  const styles = useStyles();
  const pins = pin_search.findPins(query);

  useEffect(() => {
    pin_search.subscribe();
    return pin_search.unsubscribe;
  }, [pin_search]);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.results}
      contentContainerStyle={CENTERED_COLUMN}>
      <QueryStatus query={pin_search}>
        {pins.map(pin => (
          <ListRow
            key={pin.id}
            icon={MapPin}
            label={pin.label || 'Pin'}
            description={pin.noteTitle}
            onPress={() => onChoose(pin)}
          />
        ))}
        {pins.length === 0 && (
          <EmptyState
            icon={SearchX}
            title="No pins found"
            message="This finds the pins on maps in your notes, by label or note title."
          />
        )}
        <LockedFoldersNotice folders={folders.locked} outcome="not searched" />
      </QueryStatus>
    </ScrollView>
  );
});

const useStyles = createThemedStyles(theme => ({
  results: {position: 'absolute', inset: 0, backgroundColor: theme.canvas},
}));
