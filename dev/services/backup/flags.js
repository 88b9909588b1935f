export const FLAGS = [
  {
    name: 'edition',
    label: 'Edition (after a reload)',
    options: ['full', 'lite'],
  },
  {name: 'wifi', label: 'Wi-Fi', options: ['on', 'off']},
];
