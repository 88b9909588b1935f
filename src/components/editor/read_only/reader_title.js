import {StyleSheet, Text, View} from 'react-native';
import {getFontStyle} from '../../../theme/fonts';
import {useReader} from './reader_context';

export function ReaderTitle({title, onHeightChange}) {
  const {metrics, noteStyle} = useReader();
  return (
    <View onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <View
        style={[styles.patternMask, {backgroundColor: metrics.maskColor}]}
      />
      <Text
        selectable
        role="heading"
        style={[
          styles.text,
          getFontStyle(noteStyle.font, {isBold: true}),
          {
            color: noteStyle.background.ink,
            fontSize: metrics.titleFontSize,
            lineHeight: metrics.titleLineHeight,
          },
        ]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  patternMask: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '-50%',
    right: '-50%',
  },
  text: {paddingVertical: 4},
});
