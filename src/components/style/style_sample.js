import {StyleSheet, View} from 'react-native';
import {getFontStyle, getLineHeight} from '../../theme/fonts';
import {GAP} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Backdrop} from './backdrop';
import {IconBadge} from './icon_badge';

const SAMPLE_TEXT =
  'Oat milk, figs and a loaf from the market. Post the birthday card, then walk home by the river.';

/** The top of a note as the editor draws it in `itemStyle`, at its real size. */
export function StyleSample({
  itemStyle: {background, color, font, fontSize, icon},
  title = 'Saturday',
  text,
  showsIcon,
}) {
  const lineHeight = getLineHeight(fontSize);
  const lineStyle = {color: background.ink, lineHeight};
  return (
    <View accessible role="img" aria-label="Preview" style={styles.sample}>
      <Backdrop
        background={background}
        lineHeight={lineHeight}
        lineOffset={GAP}
      />
      {showsIcon && <IconBadge icon={icon} color={color} size={32} />}
      <View style={styles.texts}>
        <Text
          numberOfLines={1}
          style={[getFontStyle(font, {isBold: true, fontSize}), lineStyle]}>
          {title}
        </Text>
        <Text
          numberOfLines={3}
          style={[getFontStyle(font, {fontSize}), lineStyle]}>
          {text || SAMPLE_TEXT}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    height: 136,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    overflow: 'hidden',
    padding: GAP,
  },
  texts: {flex: 1},
});
