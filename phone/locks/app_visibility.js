import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import {Platform} from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const appVisibility = {
  async setAppSwitcherCovered(isCovered) {
    if (Platform.OS === 'ios') {
      await (isCovered
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
    }
    // Sets FLAG_SECURE on Android. iOS needs it too, because the blur is a
    // child of the root view and so lies beneath modals.
    await (isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
  isPromptBackground: () => Platform.OS === 'android',
};
