import {TNodeChildrenRenderer} from '@native-html/render';
import {View} from 'react-native';
import {useReader} from './reader_context';

function getBoxStyle(tagName, {background}, metrics) {
  const {borderColor, cellPadding, fillColor, lineHeight} = metrics;
  // The margin cancels the border's height, to keep text on ruled paper.
  const cell = {
    flex: 1,
    marginTop: -1,
    paddingHorizontal: 8,
    paddingVertical: cellPadding,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor,
  };
  return {
    blockquote: {
      paddingLeft: 13,
      borderLeftWidth: 3,
      borderColor: background.mutedInk,
    },
    hr: {
      height: 2,
      marginVertical: lineHeight / 2 - 1,
      backgroundColor: borderColor,
    },
    tbody: {
      flex: 1,
      marginTop: -1,
      borderTopWidth: 1,
      borderLeftWidth: 1,
      borderColor,
      backgroundColor: metrics.maskColor,
    },
    tr: {flexDirection: 'row'},
    td: cell,
    th: {...cell, backgroundColor: fillColor},
  }[tagName];
}

/** Draws a block that is only a styled box around its children. */
export function BoxRenderer({tnode}) {
  const {metrics, noteStyle} = useReader();
  return (
    <View style={getBoxStyle(tnode.tagName, noteStyle, metrics)}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}
