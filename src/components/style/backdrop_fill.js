import {Image, StyleSheet, View} from 'react-native';
import {GRADIENT_ANGLE} from '../../theme/backgrounds/catalog';
import {useStores} from '../hooks/use_stores';

/** Fills its parent with a background's colour, gradient or translucent photo. */
export function BackdropFill({background, children}) {
  const {library, services} = useStores();
  const {baseColor, fill, photoOpacity, photoUri} = background;
  return (
    <View
      aria-hidden
      style={[backdropStyles.layer, {backgroundColor: baseColor}]}>
      {fill.length > 1 && (
        <services.Gradient
          colors={fill}
          angle={GRADIENT_ANGLE}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photoUri && (
        <Image
          source={{uri: library.getFileUrl(photoUri)}}
          style={[StyleSheet.absoluteFill, {opacity: photoOpacity}]}
        />
      )}
      {children}
    </View>
  );
}

export const backdropStyles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
