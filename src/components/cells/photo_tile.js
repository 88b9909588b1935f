import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getDisplayTitle} from '../../rules/note_preview';
import {RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {Card} from '../layout/card';
import {GRID_CELL_STYLE} from '../layout/list_defaults';
import {CoverImage} from '../notes/cover_image';
import {NoteTitle} from '../notes/note_title';
import {NoteTouchable} from '../notes/note_touchable';
import {Backdrop} from '../style/backdrop';
import {useNoteStyle} from '../style/use_item_style';

const {lineHeight} = TYPOGRAPHY.caption;
const PADDING = 8;

/** A note's first picture above its title, or the title alone as a text tile. */
export const PhotoTile = observer(function PhotoTile({note, onOpenMenu}) {
  const noteStyle = useNoteStyle(note);
  return (
    <View style={GRID_CELL_STYLE}>
      <NoteTouchable
        note={note}
        isTile
        label={getDisplayTitle(note)}
        onOpenMenu={onOpenMenu}>
        <Card style={styles.tile}>
          <CoverImage note={note} style={styles.fill} />
          <View style={[styles.caption, !note.coverUri && styles.fill]}>
            <Backdrop
              background={noteStyle.background}
              lineHeight={lineHeight}
              lineOffset={PADDING}
            />
            <NoteTitle
              note={note}
              noteStyle={noteStyle}
              isNarrow={!note.coverUri}
              numberOfLines={note.coverUri ? 1 : 3}
              variant="caption"
            />
          </View>
        </Card>
      </NoteTouchable>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {aspectRatio: 0.85, borderRadius: RADIUS.control},
  fill: {flex: 1},
  caption: {padding: PADDING},
});
