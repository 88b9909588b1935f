import {AppearanceScreen} from './AppearanceScreen';

export const STYLE_SCREENS = {
  Appearance: {getComponent: () => AppearanceScreen},
};
