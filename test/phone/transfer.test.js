import {Linking, NativeModules, Platform} from 'react-native';
import {authBrowser} from '../../phone/transfer/auth_browser';
import {createBackend} from '../../phone/transfer/backend';

const CONSENT_URL = 'https://example.com/consent';
const GRANT_URL = 'tuckleaf://sync?state=1&code=2';

const {RNInAppBrowser} = NativeModules;
RNInAppBrowser.close = jest.fn();
// The library uses the system's authentication session from iOS 11 on.
jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');

describe('authBrowser', () => {
  // iOS returns the redirect from openAuth; Android delivers it as a link.
  test('resolves to the URL that returns to the app', async () => {
    RNInAppBrowser.openAuth = async () => ({type: 'success', url: GRANT_URL});
    RNInAppBrowser.open.mockReturnValueOnce(new Promise(() => {}));
    Linking.addEventListener.mockImplementationOnce((type, listener) => {
      listener({url: GRANT_URL});
      return {remove() {}};
    });
    expect(await authBrowser.authorize(CONSENT_URL)).toBe(GRANT_URL);
  });

  test('resolves to null if the user closes the browser', async () => {
    RNInAppBrowser.openAuth = async () => ({type: 'cancel'});
    expect(await authBrowser.authorize(CONSENT_URL)).toBeNull();
  });
});

describe('backend', () => {
  test('resolves a path against the server’s address', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({});
    await createBackend('https://example.com/api/').fetch('/session', {});
    expect(fetchSpy).toHaveBeenCalledWith(
      'https://example.com/api/session',
      {},
    );
  });

  test('says so if the app was built without an address', async () => {
    await expect(createBackend(undefined).fetch('/session')).rejects.toThrow(
      'not set up',
    );
  });
});
