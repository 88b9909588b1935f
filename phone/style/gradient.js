import LinearGradient from 'react-native-linear-gradient';

export function Gradient({colors, angle, style}) {
  return (
    <LinearGradient useAngle angle={angle} colors={colors} style={style} />
  );
}
