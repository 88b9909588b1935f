import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {formatTimestamp} from '../../rules/date_labels';
import {getSingleLinePreview} from '../../rules/note_preview';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {CoverImage} from '../notes/cover_image';
import {NoteMeta} from '../notes/note_meta';
import {NotePreview} from '../notes/note_preview';
import {NoteTitle} from '../notes/note_title';
import {SwipeableNoteRow} from '../notes/swipeable_note_row';
import {useNoteStyle} from '../style/use_item_style';

export const NoteRow = observer(function NoteRow({note, onOpenMenu}) {
  const {today} = useStores().app;
  const noteStyle = useNoteStyle(note);
  return (
    <Card style={styles.card}>
      <SwipeableNoteRow
        note={note}
        noteStyle={noteStyle}
        onOpenMenu={onOpenMenu}
        trailing={<CoverImage note={note} style={styles.cover} />}>
        <NoteTitle
          note={note}
          noteStyle={noteStyle}
          numberOfLines={note.title ? 1 : 3}
        />
        <NotePreview noteStyle={noteStyle} numberOfLines={2}>
          {getSingleLinePreview(note)}
        </NotePreview>
        <NoteMeta
          note={note}
          background={noteStyle.background}
          fallback={formatTimestamp(note.updatedAt, today)}
        />
      </SwipeableNoteRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginBottom: 8},
  cover: {width: 60, height: 60, borderRadius: 10},
});
