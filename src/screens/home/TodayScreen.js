import Sun from 'lucide-react-native/icons/sun';
import {observer} from 'mobx-react';
import {TodoRow} from '../../components/cells/todo_row';
import {ScreenHeader} from '../../components/header/screen_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {EmptyState} from '../../components/layout/empty_state';
import {PagedList} from '../../components/layout/paged_list';
import {Screen} from '../../components/layout/screen';
import {LockedFoldersNotice} from '../../components/locks/locked_folders_notice';
import {useNoteMenu} from '../../components/notes/use_note_menu';

export const TodayScreen = observer(function TodayScreen() {
  const {folders, today} = useStores();
  const openNoteMenu = useNoteMenu();
  const lastIndex = today.rows.length - 1;
  useLiveQuery(today);
  return (
    <Screen header={<ScreenHeader title="Today" />}>
      <PagedList
        query={today}
        renderItem={({item, index}) => (
          <TodoRow
            note={item}
            folderName={folders.getFolder(item.folderId)?.name}
            isFirst={index === 0}
            isLast={index === lastIndex}
            offersUndo
            onOpenMenu={openNoteMenu}
          />
        )}
        emptyState={
          <EmptyState
            icon={Sun}
            title="All done"
            message="Nothing else is due today."
          />
        }
        ListFooterComponent={
          <LockedFoldersNotice
            folders={folders.locked.filter(folder => folder.dueCount > 0)}
            outcome="left out"
          />
        }
      />
    </Screen>
  );
});
