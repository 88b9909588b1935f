import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Button} from '../controls/button';
import {ProgressBar} from '../controls/progress_bar';
import {Text} from '../controls/text';
import {createThemedStyles, useTheme} from '../hooks/use_theme';
import {Card} from '../layout/card';
import {Overlay} from '../sheets/overlay';
import {useCloseSheet} from '../sheets/sheet_context';

/** Blocks the app until `completion` resolves. `task` is a BackupTask. */
export const ProgressOverlay = observer(function ProgressOverlay({
  title,
  task,
  completion,
  isCancellable,
}) {
  const theme = useTheme();
  const styles = useStyles();
  const closeSheet = useCloseSheet();

  useEffect(() => {
    completion.then(() => closeSheet());
  }, [closeSheet, completion]);

  return (
    <Overlay onRequestClose={() => isCancellable && task.cancel()}>
      <View style={styles.scrim}>
        <Card style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {isCancellable ? (
            <>
              <ProgressBar label={title} fraction={task.fraction} />
              <Button
                label="Cancel"
                variant="secondary"
                isBusy={task.is_cancelled}
                onPress={() => task.cancel()}
              />
            </>
          ) : (
            <ActivityIndicator color={theme.accent} aria-label={title} />
          )}
        </Card>
      </View>
    </Overlay>
  );
});

const useStyles = createThemedStyles(theme => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: MARGIN,
    backgroundColor: theme.scrim,
  },
  card: {width: '100%', maxWidth: 420, gap: MARGIN, padding: 20},
}));
