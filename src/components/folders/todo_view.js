import ListChecks from 'lucide-react-native/icons/list-checks';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';
import {AddTodoRow} from '../capture/add_todo_row';
import {TodoRow} from '../cells/todo_row';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {EmptyState} from '../layout/empty_state';
import {QueryStatus} from '../layout/query_status';
import {ReorderableList} from '../reorder/reorderable_list';
import {DoneHeader} from './done_header';
import {useFolderNoteMenu} from './use_folder_note_menu';
import {usePageStyle} from './use_page_style';

const DONE_HEADER = {id: 'done-header'};

const isNote = item => item !== undefined && item !== DONE_HEADER;
const getItemType = item => (isNote(item) ? 'note' : 'header');

function useScrollToRevealedNote(listRef, items, noteId) {
  const index = items.findIndex(({id}) => id === noteId);
  const isLoaded = index !== -1;
  const scrollToNote = useLatestCallback(() =>
    listRef.current.scrollToIndex({index, viewPosition: 0.5}),
  );
  useEffect(() => {
    if (isLoaded) {
      scrollToNote();
    }
  }, [isLoaded, noteId, scrollToNote]);
}

export const TodoView = observer(function TodoView({folder}) {
  const {folder_notes: folderNotes} = useStores();
  const {list, done_count: doneCount, is_selecting: isSelecting} = folderNotes;
  const {inks, palette} = usePageStyle(folder);
  const openNoteMenu = useFolderNoteMenu();
  const listRef = useRef(null);
  useLiveQuery(doneCount);

  const openCount = list.rows.findLastIndex(note => !note.done) + 1;
  const hasAllOpenRows = !list.has_more || openCount < list.rows.length;
  const items =
    hasAllOpenRows && doneCount.result > 0
      ? list.rows.toSpliced(openCount, 0, DONE_HEADER)
      : list.rows;
  useScrollToRevealedNote(listRef, items, folderNotes.revealed_note_id);

  const renderItem = ({item, index, isDragged}) =>
    isNote(item) ? (
      <TodoRow
        note={item}
        isFirst={isDragged || !isNote(items[index - 1])}
        isLast={isDragged || !isNote(items[index + 1])}
        isDraggable={!item.done}
        onOpenMenu={openNoteMenu}
      />
    ) : (
      <DoneHeader color={inks.muted} />
    );

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.container}>
      <ReorderableList
        listRef={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        reorderableCount={isSelecting ? 0 : openCount}
        onReorder={folderNotes.reorderNote}
        onLongPress={index => openNoteMenu(items[index])}
        onEndReached={list.loadNextPage}
        ListEmptyComponent={
          <QueryStatus query={list}>
            <Card>
              <EmptyState
                icon={ListChecks}
                title="Nothing to do"
                message="Type a to-do below. You can add “tomorrow 3pm”, “every monday”, a #tag or ! for priority."
              />
            </Card>
          </QueryStatus>
        }
      />
      {!isSelecting && (
        <AddTodoRow entry={folderNotes.entry} color={palette.shade} />
      )}
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({container: {flex: 1}});
