import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {MapScene} from './map_scene';
import {MAP_COLORS} from './map_style';
import {MovingLayer} from './moving_layer';

/** The map itself: drag to pan, pinch to zoom, and tap to drop the pin. */
export function MapSurface({sketch, svgRef}) {
  const pan = usePanGesture({
    averageTouches: true,
    disableReanimated: true,
    onUpdate: ({changeX, changeY}) => sketch.panBy(changeX, changeY),
    onDeactivate: () => sketch.refreshScene(),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({scaleChange, focalX, focalY}) =>
      sketch.scaleBy(scaleChange, [focalX, focalY]),
    onDeactivate: () => sketch.refreshScene(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: ({x, y}) => sketch.dropPin([x, y]),
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    tap,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="World map" style={styles.surface}>
        <MovingLayer sketch={sketch}>
          <MapScene sketch={sketch} svgRef={svgRef} />
        </MovingLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    backgroundColor: MAP_COLORS.water,
    overflow: 'hidden',
  },
});
