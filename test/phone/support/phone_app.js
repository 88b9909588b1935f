import {act, configure, render} from '@testing-library/react-native';
import {when} from 'mobx';
import {destroy} from 'mobx-state-tree';
import {AppRegistry} from 'react-native';
import * as rootStoreModule from '../../../src/stores/RootStore';
import {createId} from '../../../src/utils/ids';
import {addFolderWithNotes} from '../../support/seeding';

// With a cold cache, Babel transforms each lazily imported module mid-test.
jest.setTimeout(300000);
configure({asyncUtilTimeout: 60000});

// The library's published build prints this when it loads.
const WEBVIEW_WARNING_PATTERN =
  /^Deep imports .* Source: .*react-native-webview/;

let RootComponent;
let store;

beforeAll(async () => {
  // The stores update React from real I/O and timers, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const createRootStore = jest.spyOn(rootStoreModule, 'createRootStore');
  await import('../../../index');

  // Both native projects start the component that is named "main".
  RootComponent = Object.fromEntries(registerComponent.mock.calls).main();
  store = createRootStore.mock.results[0].value;
  await when(() => store.is_ready || store.startup_error);
});

afterAll(() => destroy(store));

// React Native reports an invalid prop or style only on the console.
const consoleSpies = ['error', 'warn'].map(level => jest.spyOn(console, level));

afterEach(() => {
  const messages = consoleSpies
    .flatMap(spy => spy.mock.calls.map(String))
    .filter(message => !WEBVIEW_WARNING_PATTERN.test(message));
  jest.clearAllMocks();
  expect(messages).toEqual([]);
});

/** Renders what index.js has registered, on an empty library; returns the store. */
export async function launchApp() {
  await store.switchLibrary(createId());
  expect(store.startup_error).toBeNull();
  render(<RootComponent />);
  return store;
}

/** Launches the app with `notes` in a folder named "Work". */
export async function launchAppWithFolder(notes, folderFields) {
  await launchApp();
  const {folderId} = await addFolderWithNotes(store, notes, {
    icon: 'briefcase',
    ...folderFields,
  });
  return {store, folderId};
}

/** Calls the listeners that were added to the preset's AppState or Linking. */
export function emitSystemEvent(emitter, eventName, event) {
  return act(async () =>
    emitter.addEventListener.mock.calls
      .filter(([name]) => name === eventName)
      .forEach(([, listener]) => listener(event)),
  );
}
