import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import {getItemAsync, setItemAsync} from 'expo-secure-store';
import {Platform} from 'react-native';
import {appVisibility} from '../../phone/locks/app_visibility';
import {biometrics} from '../../phone/locks/biometrics';

jest.mock('expo-screen-capture');
jest.mock('expo-secure-store');

describe('biometrics', () => {
  test('a key requires authentication', async () => {
    await biometrics.createKey('key', 'Unlock Diary');
    expect(setItemAsync).toHaveBeenLastCalledWith(
      'key',
      'key',
      expect.objectContaining({requireAuthentication: true}),
    );
  });

  test('a cancelled prompt creates no key', async () => {
    setItemAsync.mockRejectedValueOnce(
      new Error('User canceled the authentication'),
    );
    expect(await biometrics.createKey('key', 'Unlock Diary')).toBe(false);
  });

  test.each([
    ['the stored value', async () => 'key', 'accepted'],
    ['a missing value', async () => null, 'invalidated'],
    ['an error', () => Promise.reject(new Error('Lockout')), 'rejected'],
  ])('authenticate maps %s', async (_, getItem, expected) => {
    getItemAsync.mockImplementationOnce(getItem);
    expect(await biometrics.authenticate('key', 'Unlock Diary')).toBe(expected);
  });
});

test('the app switcher cover blocks capture, and adds the blur only on iOS', async () => {
  await appVisibility.setAppSwitcherCovered(true);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    Platform.select({android: 0, ios: 1}),
  );
});
