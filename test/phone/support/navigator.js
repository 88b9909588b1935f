// React Native sets this at start-up, and the preset omits it. Without it,
// gesture-handler attaches gestures later than it does on a phone.
Object.defineProperty(global, 'navigator', {
  value: {product: 'ReactNative'},
  configurable: true,
});
