import {UserError} from '../../src/rules/user_error';

export function createBackend(serverUrl) {
  return {
    async fetch(path, init) {
      if (!serverUrl) {
        throw new UserError(
          'Transfer and Cloud Sync are not set up in this copy of Tuckleaf.',
        );
      }
      return fetch(serverUrl.replace(/\/$/, '') + path, init);
    },
  };
}
