import {createBackupServices} from './backup';
import {createCalendarServices} from './calendar';
import {createEditorServices} from './editor';
import {createLockServices} from './locks';
import {createMediaServices} from './media';
import {createPlatformServices} from './platform';
import {createStyleServices} from './style';
import {createTransferServices} from './transfer';

export function createPhoneServices() {
  return {
    ...createPlatformServices(),
    ...createBackupServices(),
    ...createCalendarServices(),
    ...createEditorServices(),
    ...createLockServices(),
    ...createMediaServices(),
    ...createStyleServices(),
    ...createTransferServices(),
  };
}
