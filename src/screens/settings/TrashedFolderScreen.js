import FolderOpen from 'lucide-react-native/icons/folder-open';
import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect} from 'react';
import {Button} from '../../components/controls/button';
import {ScreenHeader} from '../../components/header/screen_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {EmptyState} from '../../components/layout/empty_state';
import {PagedList} from '../../components/layout/paged_list';
import {Screen} from '../../components/layout/screen';
import {FolderGate} from '../../components/locks/folder_gate';
import {TrashedNoteRow} from '../../components/trash/trashed_note_row';

/** The notes that went to the trash with their folder. */
export const TrashedFolderScreen = observer(function TrashedFolderScreen({
  navigation,
  route,
}) {
  const {folderId} = route.params;
  const {folders, trash} = useStores();
  const folder = folders.getFolder(folderId);
  const isInTrash = Boolean(folder?.deletedAt);
  const query = trash.folder_notes;
  const lastIndex = query.rows.length - 1;

  useLayoutEffect(() => query.openFolder(folderId), [folderId, query]);
  useLiveQuery(query);
  useEffect(() => {
    if (!isInTrash) {
      navigation.goBack();
    }
  }, [isInTrash, navigation]);

  if (!isInTrash) {
    return <Screen />;
  }
  return (
    <FolderGate folderId={folderId}>
      <Screen
        header={
          <ScreenHeader title={folder.name}>
            <Button
              label="Restore all"
              variant="text"
              onPress={() => trash.restoreFolder(folder)}
            />
          </ScreenHeader>
        }>
        <PagedList
          query={query}
          renderItem={({item, index}) => (
            <TrashedNoteRow
              note={item}
              isFirst={index === 0}
              isLast={index === lastIndex}
            />
          )}
          emptyState={
            <EmptyState
              icon={FolderOpen}
              title="No notes"
              message="This folder was empty when it was deleted."
            />
          }
        />
      </Screen>
    </FolderGate>
  );
});
