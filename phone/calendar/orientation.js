import {
  getOrientationAsync,
  lockPlatformAsync,
  unlockAsync,
} from 'expo-screen-orientation';

// The value of Android's ActivityInfo.SCREEN_ORIENTATION_LOCKED.
const SCREEN_ORIENTATION_LOCKED = 14;

export const orientation = {
  async setLocked(isLocked) {
    if (!isLocked) {
      return unlockAsync();
    }
    return lockPlatformAsync({
      screenOrientationConstantAndroid: SCREEN_ORIENTATION_LOCKED,
      screenOrientationArrayIOS: [await getOrientationAsync()],
    });
  },
};
