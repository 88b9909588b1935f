import {StyleSheet, View} from 'react-native';

export function Backdrop({background}) {
  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: background.baseColor}]}
    />
  );
}
