import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {waitForModalDismissal} from '../platform/modal_dismissal';

const REDIRECT_URL = 'tuckleaf://sync';

// Android otherwise closes the tab when the user leaves to fetch a 2FA code.
const BROWSER_OPTIONS = {showInRecents: true};

export const authBrowser = {
  async authorize(url) {
    await waitForModalDismissal();
    const result = await InAppBrowser.openAuth(
      url,
      REDIRECT_URL,
      BROWSER_OPTIONS,
    );
    return result.type === 'success' ? result.url : null;
  },
};
