import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {entitlements} from './entitlements';
import {sharedFiles} from './shared_files';
import {tcp} from './tcp';

export function createBackupServices() {
  return {
    entitlements,
    sharedFiles,
    tcp,
    wakeLock: {acquire: activateKeepAwakeAsync, release: deactivateKeepAwake},
  };
}
