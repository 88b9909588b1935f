import {SettingsScreen} from './SettingsScreen';
import {TrashScreen} from './TrashScreen';
import {TrashedFolderScreen} from './TrashedFolderScreen';

export const SETTINGS_SCREENS = {
  Settings: {getComponent: () => SettingsScreen},
  Trash: {getComponent: () => TrashScreen},
  TrashedFolder: {getComponent: () => TrashedFolderScreen},
};
