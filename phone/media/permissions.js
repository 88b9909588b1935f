import {Platform} from 'react-native';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

function getSystemPermission(name) {
  return Platform.select({
    ios: {
      camera: PERMISSIONS.IOS.CAMERA,
      photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
      location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    },
    android: {
      camera: PERMISSIONS.ANDROID.CAMERA,
      // The system's photo picker grants access to each chosen photo.
      photos: null,
      location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    },
  })[name];
}

/** "Limited" and "unavailable" are not denials that Settings could reverse. */
async function isAllowed(name, getStatus) {
  const permission = getSystemPermission(name);
  return (
    permission === null ||
    ![RESULTS.DENIED, RESULTS.BLOCKED].includes(await getStatus(permission))
  );
}

export const permissions = {
  isGranted: name => isAllowed(name, check),
  request: name => isAllowed(name, request),
};
