import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useOrientationLock} from '../../components/calendar/use_orientation_lock';
import {CaptureLinkHandler} from '../../components/capture/capture_link_handler';
import {useStores} from '../../components/hooks/use_stores';
import {useTheme} from '../../components/hooks/use_theme';
import {LockBoundary} from '../../components/locks/lock_boundary';
import {SheetStack} from '../../components/sheets/sheet_stack';
import {StartupScreen} from '../StartupScreen';
import {RootStack} from './RootStack';

const DOCUMENT_TITLE = {enabled: false};

function createNavigationTheme(theme) {
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {
      primary: theme.accent,
      background: theme.canvas,
      card: theme.surface,
      text: theme.ink,
      border: theme.line,
      notification: theme.danger,
    },
  };
}

export const AppNavigator = observer(function AppNavigator() {
  const {is_ready} = useStores();
  const theme = useTheme();
  useOrientationLock();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {is_ready ? (
        <LockBoundary>
          <RootStack />
        </LockBoundary>
      ) : (
        <StartupScreen />
      )}
      <SheetStack />
      <CaptureLinkHandler />
    </NavigationContainer>
  );
});
