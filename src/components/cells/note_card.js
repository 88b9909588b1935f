import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatTimestamp} from '../../rules/date_labels';
import {getDisplayPreview} from '../../rules/note_preview';
import {GAP, TYPOGRAPHY} from '../../theme/tokens';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {GRID_CELL_STYLE} from '../layout/list_defaults';
import {CoverImage} from '../notes/cover_image';
import {NoteMeta} from '../notes/note_meta';
import {NotePreview} from '../notes/note_preview';
import {NoteTitle} from '../notes/note_title';
import {NoteTouchable} from '../notes/note_touchable';
import {Backdrop} from '../style/backdrop';
import {useNoteStyle} from '../style/use_item_style';

const {lineHeight} = TYPOGRAPHY.detail;

/** A note in the Thumbnail view. */
export const NoteCard = observer(function NoteCard({note, onOpenMenu}) {
  const {today} = useStores().app;
  const noteStyle = useNoteStyle(note);
  const preview = note.coverUri ? '' : getDisplayPreview(note);
  const hasOnlyTitle = !note.coverUri && !preview;
  return (
    <View style={GRID_CELL_STYLE}>
      <NoteTouchable
        note={note}
        isTile
        onOpenMenu={onOpenMenu}
        style={styles.fill}>
        <Card style={styles.card}>
          <CoverImage note={note} style={styles.cover} />
          <View style={styles.body}>
            <Backdrop
              background={noteStyle.background}
              lineHeight={lineHeight}
              lineOffset={GAP}
            />
            <NoteTitle
              note={note}
              noteStyle={noteStyle}
              numberOfLines={hasOnlyTitle ? 6 : 2}
              variant="detail"
            />
            <View style={styles.fill}>
              <NotePreview noteStyle={noteStyle} numberOfLines={5}>
                {preview}
              </NotePreview>
            </View>
            <NoteMeta
              note={note}
              background={noteStyle.background}
              fallback={formatTimestamp(note.updatedAt, today)}
            />
          </View>
        </Card>
      </NoteTouchable>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {flexGrow: 1, minHeight: 186},
  cover: {height: 102},
  body: {flexGrow: 1, padding: GAP},
});
