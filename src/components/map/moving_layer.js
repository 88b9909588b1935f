import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';

/** The only component that renders on each frame of a pan or a pinch. */
export const MovingLayer = observer(function MovingLayer({sketch, children}) {
  if (!sketch.scene) {
    return null;
  }
  const {width, height} = sketch.scene.view;
  const transform = sketch.scene_transform;
  return (
    <View style={[styles.layer, {width, height, transform}]}>{children}</View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
