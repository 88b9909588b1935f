import {View} from 'react-native';

export function Gradient({colors, angle, style}) {
  const backgroundImage = `linear-gradient(${angle}deg, ${colors.join()})`;
  return <View style={[style, {backgroundImage}]} />;
}
