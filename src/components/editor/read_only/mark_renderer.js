import {TNodeChildrenRenderer} from '@native-html/render';
import {Text} from 'react-native';
import {getColorForm} from '../../../editor/note_metrics';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../../../theme/text_colors';
import {useStores} from '../../hooks/use_stores';
import {useReader} from './reader_context';
import {getTextStyle} from './text_styles';

function getColorStyle({attributes, tagName}, background, metrics) {
  function findColor(colors) {
    const color = colors.find(({id}) => id === attributes['data-color']);
    return color && getColorForm(color, background);
  }
  return {
    a: {color: background.linkInk},
    code: {backgroundColor: metrics.fillColor},
    mark: {backgroundColor: findColor(HIGHLIGHT_COLORS)},
    span: {color: findColor(TEXT_COLORS)},
  }[tagName];
}

export function MarkRenderer({tnode}) {
  const {commands} = useStores().editor;
  const {metrics, noteStyle} = useReader();
  const {href} = tnode.attributes;
  const isCodeBlock = tnode.domNode.parent.name === 'pre';
  return (
    <Text
      style={[
        tnode.styles.nativeTextFlow,
        getTextStyle(tnode, noteStyle),
        !isCodeBlock && getColorStyle(tnode, noteStyle.background, metrics),
      ]}
      {...(href && {role: 'link', onPress: () => commands.openUrl(href)})}>
      {tnode.type === 'text' ? (
        tnode.data
      ) : (
        <TNodeChildrenRenderer tnode={tnode} />
      )}
    </Text>
  );
}
