import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../components/controls/text';
import {useStores} from '../components/hooks/use_stores';
import {ErrorState} from '../components/layout/error_state';
import {Screen} from '../components/layout/screen';

/** Shown until the library is open, and with the reason if it does not open. */
export const StartupScreen = observer(function StartupScreen() {
  const root = useStores();
  return (
    <Screen>
      {root.startup_error && (
        <View style={styles.content}>
          <ErrorState
            title="Your notes didn’t open"
            error={root.startup_error}
            onRetry={root.start}>
            <Text variant="caption" tone="muted">
              Nothing has been deleted.
            </Text>
          </ErrorState>
        </View>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {flex: 1, justifyContent: 'center'},
});
