import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react';
import {useIsMotionEnabled} from '../../components/hooks/use_is_motion_enabled';
import {ScreenBoundary} from './ScreenBoundary';

/** `screens` maps route names to Stack.Screen props; the first is initial. */
export function createStack(screens) {
  const Stack = createNativeStackNavigator();
  return observer(function StackNavigator() {
    const animation = useIsMotionEnabled() ? 'default' : 'none';
    return (
      <Stack.Navigator
        screenLayout={ScreenBoundary}
        screenOptions={{headerShown: false, animation}}>
        {Object.entries(screens).map(([name, screenProps]) => (
          <Stack.Screen key={name} name={name} {...screenProps} />
        ))}
      </Stack.Navigator>
    );
  });
}
