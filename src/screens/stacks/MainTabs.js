import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folders from 'lucide-react-native/icons/folders';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {observer} from 'mobx-react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNotificationTaps} from '../../components/calendar/use_notification_taps';
import {Icon} from '../../components/controls/icon';
import {usePreloadEditor} from '../../components/editor/use_preload_editor';
import {useStores} from '../../components/hooks/use_stores';
import {useTheme} from '../../components/hooks/use_theme';
import {useWindowLayout} from '../../components/hooks/use_window_layout';
import {TYPOGRAPHY} from '../../theme/tokens';
import {
  CalendarStack,
  HomeStack,
  SearchStack,
  SettingsStack,
} from './tab_stacks';

const Tabs = createBottomTabNavigator();

const TABS = [
  {name: 'HomeTab', title: 'Home', icon: Folders, component: HomeStack},
  {
    name: 'CalendarTab',
    title: 'Calendar',
    icon: CalendarDays,
    component: CalendarStack,
  },
  {name: 'SearchTab', title: 'Search', icon: Search, component: SearchStack},
  {
    name: 'SettingsTab',
    title: 'Settings',
    icon: Settings,
    component: SettingsStack,
  },
].map(({title, icon, ...screenProps}) => ({
  ...screenProps,
  options: {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Icon icon={icon} size={24} color={color} />,
  },
}));

export const MainTabs = observer(function MainTabs() {
  const {locks} = useStores();
  const theme = useTheme();
  const {bottom} = useSafeAreaInsets();
  const {isWide} = useWindowLayout();
  useNotificationTaps();
  usePreloadEditor();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height. This is already the default on iOS.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: theme.muted,
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: {...TYPOGRAPHY.caption, fontSize: 12},
        tabBarStyle: {
          display: locks.is_folder_lock_shown ? 'none' : 'flex',
          height: (isWide ? 48 : 60) + bottom,
        },
      }}>
      {TABS.map(tab => (
        <Tabs.Screen key={tab.name} {...tab} />
      ))}
    </Tabs.Navigator>
  );
});
