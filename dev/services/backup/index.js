import {entitlements} from './entitlements';

export function createBackupServices() {
  return {entitlements};
}
