import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {trigger} from 'react-native-haptic-feedback';
import {database} from './database';
import {files} from './files';
import {links} from './links';
import {Menu} from './menu';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export function createPlatformServices() {
  return {
    database,
    files,
    settings: createAsyncStorage('settings'),
    haptics: {trigger: kind => trigger(HAPTIC_TYPES[kind])},
    links,
    Menu,
  };
}
