import {createMemoryBackend} from '../../../dev/services/transfer/memory_backend';

export function createTransferServices() {
  return {
    backend: createMemoryBackend(),
    authBrowser: {authorize: async url => url},
  };
}
