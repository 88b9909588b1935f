import {entitlements} from './entitlements';
import {sharedFiles} from './shared_files';
import {tcp} from './tcp';
import {wakeLock} from './wake_lock';

export function createBackupServices() {
  return {entitlements, sharedFiles, tcp, wakeLock};
}
