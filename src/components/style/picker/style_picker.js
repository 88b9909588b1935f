import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';
import {GAP, MARGIN, MAX_COLUMN_WIDTH} from '../../../theme/tokens';
import {SegmentedControl} from '../../controls/segmented_control';
import {useWindowLayout} from '../../hooks/use_window_layout';
import {BackgroundPanel} from './background_panel';
import {ColorPanel} from './color_panel';
import {FontPanel} from './font_panel';
import {FontSizeSlider} from './font_size_slider';
import {IconPanel} from './icon_panel';

const SIDE_PREVIEW_WIDTH = 220;

const TABS_BY_FIELD = {
  color: {label: 'Colour', Panel: ColorPanel},
  icon: {label: 'Icon', Panel: IconPanel},
  font: {label: 'Font', Panel: FontPanel},
  themeId: {label: 'Background', Panel: BackgroundPanel},
};

/**
 * Edits the style `fields` of a folder, of notes or of the default style, with a
 * tab for each in that order. `itemStyle` is a useItemStyle result, and nothing
 * is checked in `mixedFields`. `onChange` receives the changed fields, and
 * `renderFooter` the field of the open tab.
 */
export function StylePicker({
  fields,
  itemStyle,
  mixedFields = [],
  canUsePhoto = true,
  preview,
  renderFooter,
  onChange,
}) {
  const {contentWidth, isShort, isWide} = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [field, setField] = useState(fields[0]);
  const [isInputFocused, setInputFocused] = useState(false);

  const {Panel} = TABS_BY_FIELD[field];
  const tabs = fields
    .filter(value => value in TABS_BY_FIELD)
    .map(value => ({value, label: TABS_BY_FIELD[value].label}));
  const hasSidePreview = isWide && Boolean(preview);
  const panelWidth =
    Math.min(contentWidth, MAX_COLUMN_WIDTH) -
    (hasSidePreview ? SIDE_PREVIEW_WIDTH : 0);
  // Above the keyboard there is room for the preview or the panel, not both.
  const isPreviewHidden = !isWide && isInputFocused && isKeyboardVisible;
  const showsSize =
    fields.includes('fontSize') &&
    (field === 'font' || (field === 'themeId' && !isShort));

  // Stable, so that a choice re-renders two tiles and not all of them.
  const changeStyle = useLatestCallback(onChange);
  const chooseValue = useCallback(
    value => changeStyle({[field]: value}),
    [changeStyle, field],
  );

  function selectTab(nextField) {
    setField(nextField);
    setInputFocused(false);
  }

  return (
    <View style={[styles.fill, hasSidePreview && styles.row]}>
      {preview && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[
            hasSidePreview ? styles.sidePreview : styles.topPreview,
            isPreviewHidden && styles.hidden,
          ]}>
          {preview}
        </ScrollView>
      )}
      <View style={styles.fill}>
        <SegmentedControl
          options={tabs}
          value={field}
          style={styles.tabs}
          onChange={selectTab}
        />
        <Panel
          itemStyle={itemStyle}
          checkedId={mixedFields.includes(field) ? undefined : itemStyle[field]}
          width={panelWidth}
          canUsePhoto={canUsePhoto}
          onChoose={chooseValue}
          onInputFocusChange={setInputFocused}
        />
        {showsSize && (
          <FontSizeSlider
            font={itemStyle.font}
            fontSize={itemStyle.fontSize}
            onChange={fontSize => onChange({fontSize})}
          />
        )}
        {renderFooter?.(field)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  topPreview: {flexGrow: 0, marginHorizontal: MARGIN, marginBottom: GAP},
  sidePreview: {
    flexGrow: 0,
    width: SIDE_PREVIEW_WIDTH - MARGIN,
    marginLeft: MARGIN,
  },
  hidden: {display: 'none'},
  tabs: {marginHorizontal: MARGIN, marginBottom: 6},
});
