import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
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

  // A lock hides the page at once, and unmounts it after its last edit arrives.
  const isHidden = !editor.is_readable;
  const isMounted = !isHidden || editor.page.closing !== null;

  return (
    <>
      {isMounted && (
        <View
          aria-hidden={isHidden}
          inert={isHidden}
          collapsable={false}
          style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
          <NoteLayout />
        </View>
      )}
      <FolderGate folderId={editor.folder_id} />
    </>
  );
});

const styles = StyleSheet.create({hidden: {opacity: 0, pointerEvents: 'none'}});
