import {CloudSyncScreen} from './CloudSyncScreen';
import {InboxScreen} from './InboxScreen';
import {TransferScreen} from './TransferScreen';

export const TRANSFER_SCREENS = {
  CloudSync: {getComponent: () => CloudSyncScreen},
  Inbox: {getComponent: () => InboxScreen},
  Transfer: {getComponent: () => TransferScreen},
};
