import {getFlag, setFlag} from '../../flags';

export const entitlements = {
  getEdition: async () => getFlag('edition', 'full'),
  purchaseFull: async () => setFlag('edition', 'full'),
  restore: () => entitlements.getEdition(),
};
