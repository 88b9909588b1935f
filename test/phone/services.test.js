import {Linking, NativeModules} from 'react-native';
import {createPhoneServices} from '../../phone';
import {createId} from '../../src/utils/ids';
import {
  listMissingMembers,
  SERVICE_MEMBER_PATHS,
} from '../support/service_members';

const services = createPhoneServices();

test('phone/ supplies every member of every service interface', () => {
  expect(listMissingMembers(services, SERVICE_MEMBER_PATHS)).toEqual([]);
});

describe('files', () => {
  const {files} = services;
  let directory;
  let path;

  beforeEach(async () => {
    directory = createId();
    path = `${directory}/files/photo.jpg`;
    await files.writeBytes(path, Uint8Array.of(1, 2, 3));
  });

  test('appendBytes adds only the bytes of a subarray', async () => {
    await files.appendBytes(path, Uint8Array.of(9, 255, 9).subarray(1, 2));
    expect(await files.readBytes(path)).toEqual(Uint8Array.of(1, 2, 3, 255));
  });

  test('readRange takes an offset, then a length', async () => {
    expect(await files.readRange(path, 1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  test('move replaces an existing target', async () => {
    await files.writeBytes(`${directory}/new`, Uint8Array.of(7));
    await files.move(`${directory}/new`, path);
    expect(await files.readBytes(path)).toEqual(Uint8Array.of(7));
  });

  test('remove is idempotent', async () => {
    await files.remove(directory);
    await files.remove(directory);
    expect(await files.exists(path)).toBe(false);
  });

  test('a missing directory lists as empty', async () => {
    expect(await files.list(`${directory}/missing`)).toEqual([]);
  });
});

describe('links', () => {
  const url = 'https://example.com/';

  beforeEach(() => jest.clearAllMocks());

  test('a web URL opens in the in-app browser', async () => {
    await services.links.openUrl(url);
    expect(NativeModules.RNInAppBrowser.open).toHaveBeenCalledWith(
      expect.objectContaining({url}),
    );
  });

  test('without Custom Tabs, a web URL opens in the default browser', async () => {
    NativeModules.RNInAppBrowser.isAvailable.mockResolvedValueOnce(false);
    await services.links.openUrl(url);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});
