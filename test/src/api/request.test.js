import {injectFaults} from '../../../dev/services/transfer/backend_faults';
import {formatQueueFailure, sendRequest} from '../../../src/api/request';

const REQUEST = {method: 'GET', path: '/transfers/inbox'};

const getFailure = backend =>
  sendRequest(backend, REQUEST).catch(formatQueueFailure);
const createFaultyBackend = fault => injectFaults({}, () => fault);

afterEach(() => jest.useRealTimers());

test('a request gives up after exactly 10 seconds', async () => {
  jest.useFakeTimers();
  const onFailure = jest.fn();
  getFailure(createFaultyBackend('timeout')).then(onFailure);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith('No connection');
});

test('a network error is "No connection"', async () => {
  expect(await getFailure(createFaultyBackend('network-error'))).toBe(
    'No connection',
  );
});

test('a refusal has the server’s reason beneath', async () => {
  expect(await getFailure(createFaultyBackend('refusal'))).toBe(
    'No connection\nThe server is not taking requests.',
  );
});

test.each([200, 502])(
  'an HTML page with status %i is a failure',
  async status => {
    const backend = {
      fetch: async () => new Response('<h1>Wi-Fi</h1>', {status}),
    };
    expect(await getFailure(backend)).toBe('No connection');
  },
);
