import chunk from 'lodash/chunk';
import {observer} from 'mobx-react';
import {lazy, Suspense, useDeferredValue, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';
import {addRecentColor, NAMED_COLORS} from '../../../theme/colors';
import {MARGIN, TOUCH_TARGET} from '../../../theme/tokens';
import {useStores} from '../../hooks/use_stores';
import {ChoiceRow, getColumnCount} from './choice_row';
import {ColorSwatch} from './color_swatch';
import {HexField} from './hex_field';

const ColorSpectrum = lazy(async () => ({
  default: (await import('./color_spectrum')).ColorSpectrum,
}));

/** Returns a count that divides the 24 named colours into full rows. */
function getSwatchColumnCount(width) {
  const maxCount = getColumnCount(width, TOUCH_TARGET);
  return [12, 8].find(count => count <= maxCount) ?? 6;
}

export const ColorPanel = observer(function ColorPanel({
  itemStyle,
  checkedId,
  width,
  onChoose,
  onInputFocusChange,
}) {
  const {settings} = useStores();
  const chosenColorRef = useRef(null);
  const columnCount = getSwatchColumnCount(width);
  // The spectrum is slow to render, so it mounts in a deferred render.
  const spectrumColor = useDeferredValue(itemStyle.color, null);

  // Only the final colour becomes a recent one, not each intermediate one.
  useEffect(
    () =>
      function storeRecentColor() {
        const color = chosenColorRef.current;
        if (color) {
          const recentColors = addRecentColor(settings.recentColors, color);
          settings.update({recentColors});
        }
      },
    [settings],
  );

  const chooseColor = useLatestCallback(color => {
    chosenColorRef.current = color;
    onChoose(color);
  });

  const renderSwatch = ({name, hex}) => (
    <ColorSwatch
      name={name}
      color={hex}
      isChecked={hex === checkedId}
      onChoose={chooseColor}
    />
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {chunk(NAMED_COLORS, columnCount).map((colors, index) => (
        <ChoiceRow
          key={index}
          choices={colors}
          columnCount={columnCount}
          renderChoice={renderSwatch}
        />
      ))}
      {settings.recentColors.length > 0 && (
        <ChoiceRow
          title="Recent"
          choices={settings.recentColors.map(hex => ({name: hex, hex}))}
          columnCount={columnCount}
          renderChoice={renderSwatch}
        />
      )}
      <HexField
        color={itemStyle.color}
        onChange={chooseColor}
        onFocusChange={onInputFocusChange}
      />
      <Suspense>
        {spectrumColor && (
          <ColorSpectrum color={spectrumColor} onChange={chooseColor} />
        )}
      </Suspense>
    </KeyboardAwareScrollView>
  );
});

const styles = StyleSheet.create({
  content: {gap: 4, padding: MARGIN, paddingTop: 4},
});
