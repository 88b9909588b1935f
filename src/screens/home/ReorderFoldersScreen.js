import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/cells/list_row';
import {IconButton} from '../../components/controls/icon_button';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {CardRow} from '../../components/layout/card_row';
import {Screen} from '../../components/layout/screen';
import {ReorderableList} from '../../components/reorder/reorderable_list';
import {IconBadge} from '../../components/style/icon_badge';

export const ReorderFoldersScreen = observer(function ReorderFoldersScreen() {
  const {active, moveFolder} = useStores().folders;
  const listRef = useRef(null);

  function renderFolder({item: folder, index, isDragged}) {
    const isFirst = index === 0;
    const isLast = index === active.length - 1;
    return (
      <CardRow isFirst={isDragged || isFirst} isLast={isDragged || isLast}>
        <ListRow
          label={folder.name}
          leading={
            <IconBadge icon={folder.icon} color={folder.color} size={32} />
          }
          trailing={
            <View style={styles.buttons}>
              <IconButton
                icon={ArrowUp}
                label={`Move ${folder.name} up`}
                tone="muted"
                disabled={isFirst}
                onPress={() => moveFolder(index, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${folder.name} down`}
                tone="muted"
                disabled={isLast}
                onPress={() => moveFolder(index, index + 1)}
              />
            </View>
          }
        />
      </CardRow>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Reorder folders" />}>
      <ReorderableList
        listRef={listRef}
        data={active}
        renderItem={renderFolder}
        onReorder={moveFolder}
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.hint}>
            Hold a folder and drag it, or use the arrows.
          </Text>
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', marginRight: -12, paddingVertical: 4},
  hint: {paddingTop: 8},
});
