import {StyleSheet, View} from 'react-native';

/** Fills its parent, and reports its size to `sketch` in whole pixels. */
export function SketchViewport({sketch, style, children}) {
  function handleLayout({nativeEvent: {layout}}) {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    if (width > 0 && height > 0) {
      sketch.setViewport({width, height});
    }
  }

  return (
    <View style={[styles.viewport, style]} onLayout={handleLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
