import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {NoteLayout} from '../../components/editor/note_layout';
import {useStores} from '../../components/hooks/use_stores';
import {FolderGate} from '../../components/locks/folder_gate';

/** The route has no params while the screen is only preloaded. */
export const NoteScreen = observer(function NoteScreen({route: {params}}) {
  const {editor} = useStores();

  useLayoutEffect(() => {
    if (params) {
      editor.open(params);
      return () => editor.close();
    }
  }, [editor, params]);

  return (
    <FolderGate folderId={editor.folder_id}>
      <NoteLayout />
    </FolderGate>
  );
});
