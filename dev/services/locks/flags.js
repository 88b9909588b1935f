export const FLAGS = [
  {name: 'keychain', label: 'Keychain', options: ['intact', 'empty']},
  {
    name: 'biometricType',
    label: 'Biometric sensor',
    options: ['faceId', 'touchId', 'face', 'fingerprint', 'none'],
  },
  {
    name: 'biometricResult',
    label: 'Face or finger',
    options: ['accepted', 'rejected'],
  },
  {
    name: 'biometricEnrollment',
    label: 'Enrolled faces or fingers',
    options: ['1', '2', '3'],
  },
];
