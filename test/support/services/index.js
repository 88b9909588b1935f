import {createBackupServices} from './backup';
import {createCalendarServices} from './calendar';
import {createEditorServices} from './editor';
import {createLockServices} from './locks';
import {createMediaServices} from './media';
import {createPlatformServices} from './platform';
import {createStyleServices} from './style';
import {createTransferServices} from './transfer';

export function createTestServices(rootDirectory) {
  const platform = createPlatformServices(rootDirectory);
  return {
    ...platform,
    ...createBackupServices(platform),
    ...createCalendarServices(),
    ...createEditorServices(),
    ...createLockServices(),
    ...createMediaServices(platform),
    ...createStyleServices(),
    ...createTransferServices(),
  };
}
