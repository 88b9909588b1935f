import Check from 'lucide-react-native/icons/check';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LIGHT_THEME, MARGIN} from '../../../theme/tokens';
import {Touchable} from '../../controls/touchable';
import {useReader} from './reader_context';

/** Unlike the app's Checkbox, this one scales with the note's text. */
export function ItemCheckbox({tnode, text, isMirrored}) {
  const {metrics, noteStyle, onToggleItem} = useReader();
  const {fontScale} = useWindowDimensions();
  const {background, palette} = noteStyle;
  const {checkboxSize, itemPadding, lineHeight, listIndent} = metrics;
  const isChecked = tnode.attributes['data-checked'] === 'true';
  return (
    <Touchable
      role="checkbox"
      label={text || 'Empty item'}
      aria-checked={isChecked}
      disabled={!onToggleItem}
      hitSlop={isMirrored ? {right: MARGIN} : {left: MARGIN}}
      style={[
        styles.target,
        isMirrored && styles.mirroredTarget,
        {width: listIndent, height: lineHeight * fontScale + 2 * itemPadding},
      ]}
      onPress={() => onToggleItem(Number(tnode.attributes['data-index']))}>
      <View
        style={[
          styles.box,
          {
            width: checkboxSize,
            height: checkboxSize,
            borderColor: background.mutedInk,
          },
          isChecked && {
            borderColor: palette.solid,
            backgroundColor: palette.solid,
          },
        ]}>
        {isChecked && (
          <Check
            aria-hidden
            size={checkboxSize * 0.7}
            strokeWidth={3.5}
            color={LIGHT_THEME.onAccent}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  mirroredTarget: {alignItems: 'flex-end'},
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
});
