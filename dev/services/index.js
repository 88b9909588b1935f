import {createBackupServices} from './backup';
import {createCalendarServices} from './calendar';
import {createEditorServices} from './editor';
import {createLockServices} from './locks';
import {createMediaServices} from './media';
import {createPlatformServices} from './platform';
import {createStyleServices} from './style';
import {createTransferServices} from './transfer';

export function createPreviewServices() {
  const platform = createPlatformServices();
  return {
    ...platform,
    ...createBackupServices(platform),
    ...createCalendarServices(platform),
    ...createEditorServices(platform),
    ...createLockServices(platform),
    ...createMediaServices(platform),
    ...createStyleServices(platform),
    ...createTransferServices(platform),
  };
}
