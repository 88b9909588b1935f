import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AppState, StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {StoreContext} from '../components/hooks/use_stores';
import {ThemeContext} from '../components/hooks/use_theme';
import {DARK_THEME, LIGHT_THEME} from '../theme/tokens';
import {AppNavigator} from './stacks/AppNavigator';

/** `store` is the root store, which the entry point has created and started. */
export const App = observer(function App({store}) {
  const systemScheme = useColorScheme();
  const {appearance} = store.settings;
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    // iOS reports "inactive" for its own dialogs, which is not leaving the app.
    const subscription = AppState.addEventListener('change', state =>
      store.app.setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [store]);

  return (
    <StoreContext value={store}>
      <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <AppNavigator />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </StoreContext>
  );
});
