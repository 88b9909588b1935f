const REFUSAL = {
  error: {code: 'refused', message: 'The server is not taking requests.'},
};

const createNetworkError = () => new TypeError('Network request failed');

const FAULTS = {
  succeed: send => send(),
  timeout: (send, signal) =>
    new Promise((resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    ),
  'network-error': () => Promise.reject(createNetworkError()),
  refusal: async () => Response.json(REFUSAL, {status: 403}),
  'lost-reply': send => send().then(() => Promise.reject(createNetworkError())),
};

/** Wraps a backend service. `getFault(path)` returns a key of FAULTS. */
export function injectFaults(backend, getFault) {
  return {
    fetch: (path, init) =>
      FAULTS[getFault(path)](() => backend.fetch(path, init), init.signal),
  };
}
