export const FLAGS = [
  {name: 'cameraPermission', label: 'Camera', options: ['granted', 'denied']},
  {name: 'photosPermission', label: 'Photos', options: ['granted', 'denied']},
  {
    name: 'locationPermission',
    label: 'Location',
    options: ['granted', 'denied'],
  },
];
