import {TNodeChildrenRenderer} from '@native-html/render';
import {StyleSheet, Text} from 'react-native';
import {useReader} from './reader_context';
import {getTextStyle, isCheckedLine, isHeading} from './text_styles';

export function TextBlockRenderer({tnode}) {
  const {metrics, noteStyle} = useReader();
  const {background} = noteStyle;
  const {codeBlockColor, itemPadding, lineHeight} = metrics;
  return (
    <Text
      selectable
      role={isHeading(tnode) ? 'heading' : undefined}
      style={[
        tnode.styles.nativeTextFlow,
        getTextStyle(tnode, noteStyle),
        {
          lineHeight,
          color: isCheckedLine(tnode) ? background.mutedInk : background.ink,
        },
        'data-checked' in tnode.parent.attributes && {
          paddingVertical: itemPadding,
        },
        tnode.tagName === 'pre' && [
          styles.codeBlock,
          {backgroundColor: codeBlockColor, paddingVertical: lineHeight / 2},
        ],
      ]}>
      {tnode.children.length > 0 ? (
        <TNodeChildrenRenderer tnode={tnode} />
      ) : (
        ' '
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  codeBlock: {paddingHorizontal: 12, borderRadius: 8},
});
