import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {Button} from '../../components/controls/button';
import {ScreenHeader} from '../../components/header/screen_header';
import {useBusyTask} from '../../components/hooks/use_busy_task';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {EmptyState} from '../../components/layout/empty_state';
import {PagedList} from '../../components/layout/paged_list';
import {Screen} from '../../components/layout/screen';
import {LockedFoldersNotice} from '../../components/locks/locked_folders_notice';
import {ConfirmSheet} from '../../components/sheets/confirm_sheet';
import {TrashedFolderRow} from '../../components/trash/trashed_folder_row';
import {TrashedNoteRow} from '../../components/trash/trashed_note_row';
import {TRASH_RETENTION_DAYS} from '../../rules/limits';

const RETENTION_MESSAGE = `Deleted notes and folders wait here for ${TRASH_RETENTION_DAYS} days.`;

export const TrashScreen = observer(function TrashScreen() {
  const {folders, sheets, trash} = useStores();
  const [isEmptying, emptyTrash] = useBusyTask(trash.emptyTrash);
  useLiveQuery(trash.notes);
  useLiveQuery(trash.counts);
  const hasLockedNotes = trash.locked_folders.length > 0;
  const items = [
    ...folders.trashed.map(({id}) => ({id, isFolder: true})),
    ...trash.notes.rows,
  ];

  async function confirmEmptyTrash() {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: 'Empty the Trash?',
      message: hasLockedNotes
        ? 'Everything here but locked folders and their notes will be gone for good.'
        : 'Everything here will be gone for good.',
      confirmLabel: 'Empty Trash',
      isDestructive: true,
    });
    if (isConfirmed) {
      await emptyTrash();
    }
  }

  function renderItem({item, index}) {
    const rowProps = {isFirst: index === 0, isLast: index === items.length - 1};
    return item.isFolder ? (
      <TrashedFolderRow folderId={item.id} {...rowProps} />
    ) : (
      <TrashedNoteRow note={item} {...rowProps} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Trash">
          {items.length > 0 && (
            <Button
              label="Empty"
              variant="text"
              tone="danger"
              isBusy={isEmptying}
              onPress={confirmEmptyTrash}
            />
          )}
        </ScreenHeader>
      }>
      <PagedList
        query={trash.notes}
        data={items}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon={Trash}
            title={hasLockedNotes ? 'Nothing to show' : 'Trash is empty'}
            message={RETENTION_MESSAGE}
          />
        }
        ListFooterComponent={
          <LockedFoldersNotice
            folders={trash.locked_folders}
            outcome="left out"
          />
        }
      />
    </Screen>
  );
});
