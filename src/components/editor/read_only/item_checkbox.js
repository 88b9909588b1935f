import Check from 'lucide-react-native/icons/check';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LIGHT_THEME, MARGIN} from '../../../theme/tokens';
import {Touchable} from '../../controls/touchable';
import {useReader} from './reader_context';

const HIT_SLOP = {left: MARGIN};

function getText(tnode) {
  return tnode.type === 'text'
    ? tnode.data
    : tnode.children.map(getText).join('');
}

/** Unlike the app's Checkbox, this one scales with the note's text. */
export function ItemCheckbox({tnode}) {
  const {metrics, noteStyle, onToggleItem} = useReader();
  const {fontScale} = useWindowDimensions();
  const {background, palette} = noteStyle;
  const {checkboxSize, itemPadding, lineHeight, listIndent} = metrics;
  const isChecked = tnode.attributes['data-checked'] === 'true';
  return (
    <Touchable
      role="checkbox"
      label={getText(tnode.children[0]) || 'Empty item'}
      aria-checked={isChecked}
      disabled={!onToggleItem}
      hitSlop={HIT_SLOP}
      style={[
        styles.target,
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
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
});
