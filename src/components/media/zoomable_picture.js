import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {AttachmentImage} from './attachment_image';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const IDENTITY_TRANSFORM = {x: 0, y: 0, scale: 1};

/** Fits a picture to its parent. A pinch or a double tap magnifies it. */
export function ZoomablePicture({attachment}) {
  const [frame, setFrame] = useState({width: 0, height: 0});
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const aspectRatio = attachment.width / attachment.height;
  const width = Math.min(frame.width, frame.height * aspectRatio);

  function setClampedTransform(x, y, scale) {
    'worklet';
    const maxX = Math.max(0, width * scale - frame.width) / 2;
    const maxY = Math.max(0, (width / aspectRatio) * scale - frame.height) / 2;
    transform.set({x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale});
  }

  function scaleAround(focalX, focalY, newScale) {
    'worklet';
    const {x, y, scale} = transform.get();
    const scaleDelta = newScale / scale - 1;
    setClampedTransform(
      x + (x + frame.width / 2 - focalX) * scaleDelta,
      y + (y + frame.height / 2 - focalY) * scaleDelta,
      newScale,
    );
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y, scale} = transform.get();
      setClampedTransform(x + changeX, y + changeY, scale);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) => {
      'worklet';
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      scaleAround(focalX, focalY, scale);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      'worklet';
      scaleAround(x, y, transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE);
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  function handleLayout({nativeEvent: {layout}}) {
    setFrame({width: layout.width, height: layout.height});
    transform.set(IDENTITY_TRANSFORM);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} onLayout={handleLayout}>
        <Animated.View style={[styles.picture, animatedStyle]}>
          {width > 0 && (
            <AttachmentImage attachment={attachment} width={width} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  picture: {pointerEvents: 'none'},
});
