import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

/** Repeats `tile` over its parent, with a tile's top edge at `offset`. */
export function TiledPattern({tile, offset = 0, opacity = 1}) {
  const patternId = useId();
  const top = (offset % tile.height) - tile.height;
  return (
    <View style={[StyleSheet.absoluteFill, {top, opacity}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={tile.width}
            height={tile.height}>
            {tile.paths.map((attributes, index) => (
              <Path key={index} {...attributes} />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
