// Fakes the native half of each library, so that its JavaScript half still runs.
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {NativeModules} from 'react-native';
import {createFileSystemModule} from './fake_file_system';
import {
  createAsyncStorageModule,
  createKeychainModule,
} from './fake_key_value_stores';
import {sqliteModule} from './fake_sqlite';

// These two libraries publish their own mocks.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-quick-crypto', () =>
  require('react-native-quick-crypto/jest'),
);

const AUTHORIZED = {authorizationStatus: 1};
const SAVED_DOCUMENT = {
  uri: 'content://downloads/1',
  name: 'backup.zip',
  error: null,
};
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const rootDirectory = mkdtempSync(`${tmpdir()}/tuckleaf-`);
afterAll(() => rmSync(rootDirectory, {recursive: true}));

const mockAsync = result => jest.fn(async () => result);
const grantAll = async names =>
  Object.fromEntries(names.map(name => [name, 'granted']));
const emitterMethods = {addListener: jest.fn(), removeListeners: jest.fn()};

const FAKE_MODULES = {
  ImagePicker: {},
  NotifeeApiModule: {
    ...emitterMethods,
    getConstants: () => ({ANDROID_API_LEVEL: 36}),
    getInitialNotification: mockAsync(null),
    getNotificationSettings: mockAsync(AUTHORIZED),
    isChannelBlocked: mockAsync(false),
    createChannel: mockAsync(),
    createTriggerNotification: mockAsync(),
    cancelNotification: mockAsync(),
    cancelAllNotificationsWithIds: mockAsync(),
  },
  OPSQLite: sqliteModule,
  QuickBase64: {
    base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: base64 =>
      new Uint8Array(Buffer.from(base64, 'base64')).buffer,
  },
  ReactNativeFs: createFileSystemModule(rootDirectory),
  RNAsyncStorage: createAsyncStorageModule(),
  RNCDatePicker: {dismiss: mockAsync(false)},
  RNCGeolocation: {
    ...emitterMethods,
    setConfiguration: jest.fn(),
    getCurrentPosition: (options, onSuccess) =>
      onSuccess({coords: {latitude: 51.5, longitude: 0}}),
  },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCSafeAreaContext: {
    getConstants: () => ({initialWindowMetrics: WINDOW_METRICS}),
  },
  RNCTimePicker: {dismiss: mockAsync(false)},
  RNCWebViewModule: {},
  RNDocumentPicker: {
    saveDocument: mockAsync(SAVED_DOCUMENT),
    writeDocuments: mockAsync([SAVED_DOCUMENT]),
  },
  RNHapticFeedback: {trigger: jest.fn()},
  RNInAppBrowser: {
    isAvailable: mockAsync(true),
    open: mockAsync({type: 'cancel'}),
  },
  RNKeychainManager: createKeychainModule(),
  RNPermissions: {
    check: mockAsync('granted'),
    request: mockAsync('granted'),
    checkMultiple: grantAll,
    requestMultiple: grantAll,
  },
  RNPrint: {print: mockAsync()},
  RNShare: {getConstants: () => ({})},
  TcpSockets: emitterMethods,
};

// The preset defines some of these names as getters, which ignore assignment.
Object.defineProperties(
  NativeModules,
  Object.getOwnPropertyDescriptors(FAKE_MODULES),
);

global.expo.modules.ExpoNetwork = {
  getNetworkStateAsync: mockAsync({isConnected: false}),
};

global.expo.modules.ExpoPrint = {
  async printToFileAsync({html}) {
    const path = `${rootDirectory}/print.pdf`;
    writeFileSync(path, html);
    return {uri: `file://${path}`};
  },
};

// React Native installs these from a native module, which the preset omits.
global.requestIdleCallback = callback => setTimeout(callback);
global.cancelIdleCallback = handle => clearTimeout(handle);
