import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

/** Any one of the returned permissions is enough. */
function listSystemPermissions(name) {
  const {ANDROID, IOS} = PERMISSIONS;
  return Platform.select({
    ios: {
      camera: [IOS.CAMERA],
      photos: [IOS.PHOTO_LIBRARY],
      location: [IOS.LOCATION_WHEN_IN_USE],
    },
    android: {
      camera: [ANDROID.CAMERA],
      // The system's photo picker grants access to each chosen photo.
      photos: [],
      location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
    },
  })[name];
}

async function isAllowed(name, getStatuses) {
  const systemPermissions = listSystemPermissions(name);
  if (systemPermissions.length === 0) {
    return true;
  }
  // "Limited" and "unavailable" are not denials by the user.
  return Object.values(await getStatuses(systemPermissions)).some(
    status => status !== RESULTS.DENIED && status !== RESULTS.BLOCKED,
  );
}

export const permissions = {
  isGranted: name => isAllowed(name, checkMultiple),
  request: name => isAllowed(name, requestMultiple),
};
