import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatWallDate} from '../../rules/date_labels';
import {getDisplayPreview} from '../../rules/note_preview';
import {GAP} from '../../theme/tokens';
import {DiaryIcons} from '../calendar/diary_icons';
import {Text} from '../controls/text';
import {Card} from '../layout/card';
import {CoverImage} from '../notes/cover_image';
import {NoteMeta} from '../notes/note_meta';
import {NotePreview} from '../notes/note_preview';
import {NoteTitle} from '../notes/note_title';
import {NoteTouchable} from '../notes/note_touchable';
import {RowBackdrop} from '../notes/row_backdrop';
import {SwipeActions} from '../notes/swipe_actions';
import {useNoteStyle} from '../style/use_item_style';

/** `previousDate` is the diary date of the row above, whose labels are not repeated. */
export const DiaryRow = observer(function DiaryRow({
  note,
  previousDate,
  pageInks,
  onOpenMenu,
}) {
  const noteStyle = useNoteStyle(note);
  const date = note.diaryDate;
  const mutedStyle = {color: pageInks.muted};
  return (
    <View style={styles.container}>
      {date.slice(0, 7) !== previousDate?.slice(0, 7) && (
        <Text variant="label" role="heading" style={mutedStyle}>
          {formatWallDate(date, 'MMMM yyyy')}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.date}>
          {date !== previousDate && (
            <>
              <Text
                variant="title"
                style={[styles.day, {color: pageInks.accent}]}>
                {formatWallDate(date, 'd')}
              </Text>
              <Text variant="caption" style={mutedStyle}>
                {formatWallDate(date, 'EEE')}
              </Text>
            </>
          )}
        </View>
        <Card style={styles.fill}>
          <SwipeActions note={note} onOpenMenu={onOpenMenu}>
            <RowBackdrop background={noteStyle.background} />
            <NoteTouchable note={note} onOpenMenu={onOpenMenu}>
              <CoverImage note={note} style={styles.cover} />
              <View style={styles.body}>
                <View style={styles.row}>
                  <View style={styles.fill}>
                    <NoteTitle
                      note={note}
                      noteStyle={noteStyle}
                      numberOfLines={note.title ? 1 : 3}
                    />
                  </View>
                  <DiaryIcons
                    mood={note.mood}
                    weather={note.weather}
                    color={noteStyle.background.mutedInk}
                  />
                </View>
                <NotePreview noteStyle={noteStyle} numberOfLines={3}>
                  {getDisplayPreview(note)}
                </NotePreview>
                <NoteMeta note={note} background={noteStyle.background} />
              </View>
            </NoteTouchable>
          </SwipeActions>
        </Card>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: 6, paddingBottom: GAP},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  fill: {flex: 1},
  date: {minWidth: 44, alignItems: 'center', paddingTop: 6},
  day: {fontSize: 26},
  cover: {width: '100%', aspectRatio: 3},
  body: {gap: 2, padding: GAP},
});
