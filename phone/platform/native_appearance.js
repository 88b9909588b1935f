import {autorun} from 'mobx';
import {Appearance} from 'react-native';

/** Makes native menus, pickers and the keyboard follow the Appearance setting. */
export function syncNativeAppearance(settings) {
  autorun(() =>
    Appearance.setColorScheme(
      settings.appearance === 'system' ? 'unspecified' : settings.appearance,
    ),
  );
}
