import {observer} from 'mobx-react';
import {lazy, Suspense} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useStores} from '../hooks/use_stores';
import {Screen} from '../layout/screen';
import {BackdropFill} from '../style/backdrop_fill';
import {useNoteStyle} from '../style/use_item_style';
import {EditorPane} from './editor_pane';
import {NoteFooter} from './note_footer';
import {NoteHeader} from './note_header';
import {NoteUnavailable} from './note_unavailable';

const ReadOnlyNote = lazy(async () => ({
  default: (await import('./read_only/read_only_note')).ReadOnlyNote,
}));

/** The pane keeps its index in the tree, because a remounted WebView reloads. */
export const NoteLayout = observer(function NoteLayout() {
  const {session} = useStores().editor;
  const noteStyle = useNoteStyle(session?.note);
  const isReadOnly = Boolean(session?.note.readOnly);
  const isEditing = Boolean(session) && !isReadOnly;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        backdrop={session && <BackdropFill background={noteStyle.background} />}
        header={
          session ? (
            <NoteHeader session={session} noteStyle={noteStyle} />
          ) : (
            <NoteUnavailable />
          )
        }>
        <EditorPane noteStyle={noteStyle} isVisible={isEditing} />
        {isReadOnly && (
          <Suspense>
            <ReadOnlyNote session={session} noteStyle={noteStyle} />
          </Suspense>
        )}
      </Screen>
      {isEditing && (
        <NoteFooter
          key={session.note.id}
          session={session}
          background={noteStyle.background}
        />
      )}
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({fill: {flex: 1}});
