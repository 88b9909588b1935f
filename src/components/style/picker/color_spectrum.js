import {memo} from 'react';
import {StyleSheet} from 'react-native';
import ColorPicker, {HueSlider, Panel1} from 'reanimated-color-picker';
import {parseHexColor} from '../../../theme/colors';
import {GAP, RADIUS} from '../../../theme/tokens';

const HUE_SLIDER_THICKNESS = 32;

export const ColorSpectrum = memo(function ColorSpectrum({color, onChange}) {
  return (
    <ColorPicker
      value={color}
      boundedThumb
      thumbSize={28}
      sliderThickness={HUE_SLIDER_THICKNESS}
      colorAnnouncementFormat="hex"
      style={styles.picker}
      onCompleteJS={({hex}) => onChange(parseHexColor(hex))}>
      <Panel1 accessibilityLabel="Shade" style={styles.panel} />
      <HueSlider accessibilityLabel="Hue" style={styles.hueSlider} />
    </ColorPicker>
  );
});

const styles = StyleSheet.create({
  picker: {gap: GAP},
  panel: {height: 128, borderRadius: RADIUS.control},
  hueSlider: {borderRadius: HUE_SLIDER_THICKNESS / 2},
});
