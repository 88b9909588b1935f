import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DEVICE_NAME} from '../../flags';
import {database, removeDatabases} from './database';
import {files} from './files';
import {links} from './links';
import {Menu} from './menu';

const VIBRATION_MS = {selection: 5, success: 15, error: 60};

export function createPlatformServices() {
  return {
    database,
    files: {
      ...files,
      async remove(path) {
        await Promise.all([files.remove(path), removeDatabases(path)]);
      },
    },
    settings: createAsyncStorage(`settings-${DEVICE_NAME}`),
    haptics: {trigger: kind => navigator.vibrate(VIBRATION_MS[kind])},
    links,
    Menu,
  };
}
