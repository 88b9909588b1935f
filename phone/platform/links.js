import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {waitForModalDismissal} from './modal_dismissal';

const WEB_URL_PATTERN = /^https?:/i;

export const links = {
  /** With the in-app browser, resolves when the user closes it. */
  async openUrl(url) {
    // An Android device may have no browser that supports Custom Tabs.
    if (WEB_URL_PATTERN.test(url) && (await InAppBrowser.isAvailable())) {
      await waitForModalDismissal();
      await InAppBrowser.open(url);
    } else {
      await Linking.openURL(url);
    }
  },

  openSystemSettings: () => Linking.openSettings(),

  // The native projects deliver the app icon's shortcuts as URLs too.
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
