import {FolderScreen} from './FolderScreen';
import {HomeScreen} from './HomeScreen';
import {ReorderFoldersScreen} from './ReorderFoldersScreen';
import {TodayScreen} from './TodayScreen';

// With Metro's inline requires, getComponent defers a screen's module until use.
export const HOME_SCREENS = {
  Home: {component: HomeScreen},
  Folder: {getComponent: () => FolderScreen},
  Today: {getComponent: () => TodayScreen},
  ReorderFolders: {getComponent: () => ReorderFoldersScreen},
};
