import {CreditsScreen} from './CreditsScreen';
import {SettingsScreen} from './SettingsScreen';
import {TrashScreen} from './TrashScreen';
import {TrashedFolderScreen} from './TrashedFolderScreen';

export const SETTINGS_SCREENS = {
  Settings: {getComponent: () => SettingsScreen},
  Credits: {getComponent: () => CreditsScreen},
  Trash: {getComponent: () => TrashScreen},
  TrashedFolder: {getComponent: () => TrashedFolderScreen},
};
