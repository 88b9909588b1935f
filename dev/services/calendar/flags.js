export const FLAGS = [
  {
    name: 'notifications',
    label: 'Notification permission',
    options: ['granted', 'denied', 'undetermined'],
  },
];
