import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/use_theme';
import {getKindColor} from './item_kinds';

export function KindDot({kind, ...props}) {
  const backgroundColor = getKindColor(kind, useTheme());
  return <View style={[styles.dot, {backgroundColor}]} {...props} />;
}

const styles = StyleSheet.create({dot: {width: 6, height: 6, borderRadius: 3}});
