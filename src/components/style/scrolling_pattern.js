import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {backdropStyles} from './backdrop_fill';
import {TiledPattern} from './tiled_pattern';
import {usePatternTile} from './use_pattern_tile';

/**
 * A pattern that moves with the shared value `scrollOffset`. It is only one tile
 * taller than its parent, because Android draws an Svg into a bitmap, and one as
 * tall as a long note would exceed the size limit.
 */
export function ScrollingPattern({
  background,
  lineHeight,
  lineOffset,
  scrollOffset,
}) {
  const tile = usePatternTile(background, lineHeight);
  const tileHeight = tile?.height ?? 1;
  const scrollStyle = useAnimatedStyle(() => {
    // Overscroll makes the offset negative, and % keeps the sign.
    const phase = ((scrollOffset.get() % tileHeight) + tileHeight) % tileHeight;
    return {transform: [{translateY: -phase}]};
  });
  if (!tile) {
    return null;
  }
  return (
    <View aria-hidden style={backdropStyles.layer}>
      <Animated.View
        style={[StyleSheet.absoluteFill, {bottom: -tileHeight}, scrollStyle]}>
        <TiledPattern tile={tile} offset={lineOffset} />
      </Animated.View>
    </View>
  );
}
