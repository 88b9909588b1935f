import {TNodeChildrenRenderer, useContentWidth} from '@native-html/render';
import {ScrollView} from 'react-native';
import {MIN_CELL_WIDTH} from '../../../editor/note_metrics';
import {useReader} from './reader_context';

export function TableRenderer({tnode}) {
  const {metrics} = useReader();
  const [firstRow] = tnode.children[0].children;
  const width = Math.max(
    useContentWidth(),
    firstRow.children.length * MIN_CELL_WIDTH,
  );
  return (
    <ScrollView
      horizontal
      contentContainerStyle={{width, paddingVertical: metrics.lineHeight / 2}}>
      <TNodeChildrenRenderer tnode={tnode} />
    </ScrollView>
  );
}
