import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useEffect} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {APP_SCOPE} from '../../db/gate';
import {useQuickMemo} from '../capture/use_quick_memo';
import {Button} from '../controls/button';
import {createThemedStyles} from '../hooks/use_theme';
import {UnlockPad} from './unlock_pad';

function exitApp() {
  BackHandler.exitApp();
  return true;
}

export function AppLock() {
  const styles = useStyles();
  const openQuickMemo = useQuickMemo();

  // Back must not pop the hidden navigator, which holds the route to return to.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener(
        'hardwareBackPress',
        exitApp,
      );
      return () => listener.remove();
    }
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <UnlockPad scope={APP_SCOPE}>
        <Button
          label="Quick Memo"
          icon={StickyNote}
          tone="onSticky"
          style={styles.memoButton}
          onPress={() => openQuickMemo()}
        />
      </UnlockPad>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  memoButton: {backgroundColor: theme.sticky},
}));
