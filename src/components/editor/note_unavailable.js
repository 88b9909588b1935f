import FileX from 'lucide-react-native/icons/file-x';
import {observer} from 'mobx-react';
import {BackButton} from '../header/back_button';
import {HeaderBar} from '../header/header_bar';
import {useStores} from '../hooks/use_stores';
import {EmptyState} from '../layout/empty_state';
import {ErrorState} from '../layout/error_state';

/** What the Note screen shows while its note is loading, missing or unreadable. */
export const NoteUnavailable = observer(function NoteUnavailable() {
  const {editor} = useStores();
  if (!editor.target) {
    return null;
  }
  return (
    <>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      {editor.load_error && (
        <ErrorState
          title="This note didn’t open"
          error={editor.load_error}
          onRetry={editor.loadSession}
        />
      )}
      {editor.is_missing && (
        <EmptyState
          icon={FileX}
          title="This note was deleted"
          message="Look for it in Trash, under Settings."
        />
      )}
    </>
  );
});
