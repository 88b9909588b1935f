import {useFocusEffect, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useLayoutEffect} from 'react';
import {FolderNotes} from '../../components/folders/folder_notes';
import {PageBackdrop} from '../../components/folders/page_backdrop';
import {usePageStyle} from '../../components/folders/use_page_style';
import {FolderHeader} from '../../components/header/folder_header';
import {SelectionHeader} from '../../components/header/selection_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {Screen} from '../../components/layout/screen';
import {FolderGate} from '../../components/locks/folder_gate';

const UnlockedFolder = observer(function UnlockedFolder({folder}) {
  const {folder_notes: folderNotes} = useStores();
  const {background} = usePageStyle(folder);

  useLayoutEffect(
    () => folderNotes.openFolder(folder.id),
    [folder, folderNotes],
  );
  useFocusEffect(useCallback(() => folderNotes.closeFolder, [folderNotes]));
  useLiveQuery(folderNotes.list);
  usePreventRemove(folderNotes.is_selecting, () => folderNotes.endSelection());

  return (
    <Screen
      backdrop={background && <PageBackdrop background={background} />}
      header={
        folderNotes.is_selecting ? (
          <SelectionHeader />
        ) : (
          <FolderHeader folder={folder} />
        )
      }>
      <FolderNotes folder={folder} />
    </Screen>
  );
});

export const FolderScreen = observer(function FolderScreen({
  navigation,
  route,
}) {
  const {folderId} = route.params;
  const folder = useStores().folders.getFolder(folderId);
  const isDeleted = !folder || folder.deletedAt !== null;

  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);

  return isDeleted ? (
    <Screen />
  ) : (
    <FolderGate folderId={folderId}>
      <UnlockedFolder folder={folder} />
    </FolderGate>
  );
});
