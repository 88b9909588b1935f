import {createAutosave} from '../../../src/utils/autosave';

let save;
let autosave;

beforeEach(() => {
  jest.useFakeTimers();
  save = jest.fn();
  autosave = createAutosave(save, jest.fn());
});

afterEach(() => jest.useRealTimers());

test('saves within half a second of a pause', async () => {
  autosave.schedule();
  await jest.advanceTimersByTimeAsync(500);
  expect(save).toHaveBeenCalledTimes(1);
});

test('saves within two seconds while changes continue', async () => {
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 100) {
    autosave.schedule();
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(save).toHaveBeenCalledTimes(1);
});
