export const PERMISSION_DENIED_MESSAGES = {
  camera: 'Camera access is off. Allow it in Settings to take a photo.',
  photos: 'Photo access is off. Allow it in Settings to choose a photo.',
  location: 'Location access is off. Allow it in Settings to attach a map.',
};
