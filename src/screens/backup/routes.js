import {BackupScreen} from './BackupScreen';
import {EarlierLibrariesScreen} from './EarlierLibrariesScreen';
import {EditionScreen} from './EditionScreen';
import {WifiShareScreen} from './WifiShareScreen';

export const BACKUP_SCREENS = {
  Backup: {getComponent: () => BackupScreen},
  EarlierLibraries: {getComponent: () => EarlierLibrariesScreen},
  Edition: {getComponent: () => EditionScreen},
  WifiShare: {getComponent: () => WifiShareScreen},
};
