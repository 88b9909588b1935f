import {observer} from 'mobx-react';
import {DiaryRow} from '../cells/diary_row';
import {NoteCard} from '../cells/note_card';
import {NoteRow} from '../cells/note_row';
import {PhotoTile} from '../cells/photo_tile';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {PagedList} from '../layout/paged_list';
import {QueryStatus} from '../layout/query_status';
import {EmptyFolder} from './empty_folder';
import {TodoView} from './todo_view';
import {useFolderNoteMenu} from './use_folder_note_menu';
import {usePageStyle} from './use_page_style';

const CELLS_BY_VIEW = {
  thumbnail: NoteCard,
  list: NoteRow,
  diary: DiaryRow,
  photo: PhotoTile,
};

export const FolderNotes = observer(function FolderNotes({folder}) {
  const {list} = useStores().folder_notes;
  const {gridColumnCount} = useWindowLayout();
  const {inks} = usePageStyle(folder);
  const openNoteMenu = useFolderNoteMenu();
  const {rows} = list;

  // The loaded rows' own parameters are used, so a view never shows stale rows.
  const {folderId, view, sort, sortReversed} = list.result?.parameters ?? {};
  if (folderId !== folder.id) {
    return <QueryStatus query={list} />;
  }
  if (view === 'todo') {
    return <TodoView folder={folder} />;
  }

  const Cell = CELLS_BY_VIEW[view];
  const columnCounts = {
    thumbnail: gridColumnCount,
    photo: Math.ceil(gridColumnCount * 1.5),
  };
  return (
    <PagedList
      key={`${view}:${sort}:${sortReversed}`}
      query={list}
      numColumns={columnCounts[view] ?? 1}
      emptyState={<EmptyFolder folderId={folderId} />}
      renderItem={({item, index}) => (
        <Cell
          note={item}
          previousDate={rows[index - 1]?.diaryDate}
          pageInks={inks}
          onOpenMenu={openNoteMenu}
        />
      )}
    />
  );
});
