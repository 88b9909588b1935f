import {parseWallClock} from '../../src/rules/wall_clock';
import {addCleanup} from './cleanup';

/** Replaces Date, performance.now and the timers until the test ends. */
export function installFakeClock() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  addCleanup(() => jest.useRealTimers());
}

/** Stops the clock at `wallClock` in the current time zone. */
export function setClock(wallClock) {
  installFakeClock();
  jest.setSystemTime(parseWallClock(wallClock).getTime());
}
