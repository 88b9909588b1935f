// Lite and Full are separate store listings, so the build is the entitlement.
import {applicationId} from 'expo-application';
import {Linking, Platform} from 'react-native';

const FULL_EDITION_URL = Platform.select({
  ios: `https://apps.apple.com/app/id${process.env.EXPO_PUBLIC_APP_STORE_ID}`,
  android: 'https://play.google.com/store/apps/details?id=app.tuckleaf',
});

async function getEdition() {
  return applicationId.endsWith('.lite') ? 'lite' : 'full';
}

export const entitlements = {
  getEdition,
  purchaseFull: () => Linking.openURL(FULL_EDITION_URL),
  restore: getEdition,
};
