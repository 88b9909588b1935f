export const MOOD_LABELS = {
  great: 'Great',
  good: 'Good',
  okay: 'Okay',
  sad: 'Sad',
  angry: 'Angry',
};

export const WEATHER_LABELS = {
  sunny: 'Sunny',
  cloudy: 'Cloudy',
  rainy: 'Rainy',
  stormy: 'Stormy',
  snowy: 'Snowy',
  windy: 'Windy',
  foggy: 'Foggy',
};
