import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {projectPosition} from '../../rules/map/geometry.mjs';
import {toScreenPoint} from '../../rules/sketch/view';
import {RAISED_SHADOW} from '../../theme/tokens';
import {StrokePaths} from '../sketch/stroke_paths';
import {BaseMap} from './base_map';
import {MAP_COLORS} from './map_style';
import {PinMarker} from './pin_marker';

const DEVICE_DOT_SIZE = 16;

function getOffset(view, position) {
  const [left, top] = toScreenPoint(view, projectPosition(position));
  return {left, top};
}

/** The device's dot is outside the Svg, so that no snapshot reveals it. */
export const MapScene = observer(function MapScene({sketch, svgRef}) {
  const {scene, pin, device_position} = sketch;
  const {view} = scene;
  return (
    <>
      <Svg ref={svgRef} width={view.width} height={view.height}>
        <BaseMap scene={scene} />
        <StrokePaths sketch={sketch} view={view} />
        {pin && <PinMarker pin={pin} view={view} />}
      </Svg>
      {device_position && (
        <View style={[styles.deviceDot, getOffset(view, device_position)]} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  deviceDot: {
    position: 'absolute',
    width: DEVICE_DOT_SIZE,
    height: DEVICE_DOT_SIZE,
    margin: -DEVICE_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: MAP_COLORS.halo,
    borderRadius: 99,
    backgroundColor: MAP_COLORS.device,
    boxShadow: RAISED_SHADOW,
  },
});
