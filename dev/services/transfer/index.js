import {getFlag} from '../../flags';
import {authBrowser} from './auth_browser';
import {injectFaults} from './backend_faults';
import {createMemoryBackend} from './memory_backend';

/** With 'by-title', a note whose title has "conflict" or "error" gets that state. */
function getSyncState({title}) {
  const state = getFlag('syncState', 'synced');
  if (state !== 'by-title') {
    return state;
  }
  return title.toLowerCase().match(/conflict|error/)?.[0] ?? 'synced';
}

export function createTransferServices() {
  const backends = {
    server: {fetch: (path, init) => fetch(`/api${path}`, init)},
    'in-memory': createMemoryBackend(getSyncState),
  };
  const backend = {
    fetch: (path, init) =>
      backends[getFlag('backend', 'server')].fetch(path, init),
  };
  return {
    authBrowser,
    backend: injectFaults(backend, () => getFlag('backendFault', 'succeed')),
  };
}
