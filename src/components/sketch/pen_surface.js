import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {Circle, Path} from 'react-native-svg';
import {ERASER_RADIUS} from '../../rules/sketch/eraser';
import {buildStrokePath} from '../../rules/sketch/strokes';
import {LIGHT_THEME} from '../../theme/tokens';

/**
 * Takes pen and eraser gestures over its parent. The stroke in progress has its
 * own Svg, so that a movement does not redraw the finished strokes.
 */
export const PenSurface = observer(function PenSurface({sketch}) {
  const {pen, tool, view} = sketch;
  // Gesture events can outpace rendering, so handlers read the ref.
  const pointsRef = useRef([]);
  const [points, setPoints] = useState([]);

  function updatePoints(newPoints) {
    pointsRef.current = newPoints;
    setPoints(newPoints);
  }

  function addPoint({x, y}) {
    const point = [x, y];
    if (sketch.tool === 'eraser') {
      sketch.eraseStrokes([pointsRef.current.at(-1) ?? point, point]);
    }
    updatePoints([...pointsRef.current, point]);
  }

  function finishGesture() {
    if (sketch.tool === 'pen' && pointsRef.current.length > 0) {
      sketch.addStroke(pointsRef.current);
    } else {
      sketch.commitStrokes();
    }
    updatePoints([]);
  }

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: finishGesture,
  });

  const lastPoint = points.at(-1);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing area"
        style={StyleSheet.absoluteFill}>
        <Svg width={view.width} height={view.height} style={styles.preview}>
          {lastPoint && tool === 'pen' && (
            <Path d={buildStrokePath(points, pen.size)} fill={pen.color} />
          )}
          {lastPoint && tool === 'eraser' && (
            <Circle
              cx={lastPoint[0]}
              cy={lastPoint[1]}
              r={ERASER_RADIUS}
              fill={LIGHT_THEME.overlay}
              stroke={LIGHT_THEME.muted}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({preview: {pointerEvents: 'none'}});
