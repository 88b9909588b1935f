import {StyleSheet, View} from 'react-native';
import {Backdrop} from '../style/backdrop';

const DARK_SHADE = 'rgba(0, 0, 0, 0.35)';
const LIGHT_SHADE_ALPHA_HEX = '1A';

/** A folder's background, shaded so that the notes that inherit it stand out. */
export function PageBackdrop({background}) {
  const backgroundColor = background.isDark
    ? DARK_SHADE
    : background.mutedInk + LIGHT_SHADE_ALPHA_HEX;
  return (
    <>
      <Backdrop background={background} patternOpacity={0.4} />
      <View style={[StyleSheet.absoluteFill, {backgroundColor}]} />
    </>
  );
}
