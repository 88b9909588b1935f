import {observer} from 'mobx-react';
import {getDisplayTitle} from '../../rules/note_preview';
import {TrashRow} from '../cells/trash_row';
import {useStores} from '../hooks/use_stores';

export const TrashedNoteRow = observer(function TrashedNoteRow({
  note,
  ...rowProps
}) {
  const {folders, trash} = useStores();
  const folder = folders.getFolder(note.folderId);
  // A purged folder leaves the store before this list has reloaded.
  if (!folder) {
    return null;
  }
  return (
    <TrashRow
      name={getDisplayTitle(note)}
      detail={folder.name}
      icon={note.icon ?? 'file-text'}
      color={note.color ?? folder.color}
      deletedAt={note.deletedAt ?? folder.deletedAt}
      neverExpires={folder.neverExpires}
      onRestore={() => trash.restoreNote(note)}
      onPurge={() => trash.purgeNote(note)}
      {...rowProps}
    />
  );
});
