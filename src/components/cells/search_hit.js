import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatTimestamp} from '../../rules/date_labels';
import {getDisplayTitle} from '../../rules/note_preview';
import {buildSnippet, markMatches} from '../../rules/search_snippets';
import {isolateText} from '../../rules/text_direction';
import {GAP} from '../../theme/tokens';
import {MarkedText} from '../controls/marked_text';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';
import {CardRow} from '../layout/card_row';
import {NotePreview} from '../notes/note_preview';
import {NoteTouchable} from '../notes/note_touchable';
import {RowBackdrop} from '../notes/row_backdrop';
import {IconBadge} from '../style/icon_badge';
import {useNoteStyle} from '../style/use_item_style';

export const SearchHit = observer(function SearchHit({
  note,
  isFirst,
  isLast,
  onOpenMenu,
}) {
  const {app, folders, search} = useStores();
  const styles = useStyles();
  const noteStyle = useNoteStyle(note);
  const {background} = noteStyle;
  const terms = search.result_terms;
  const title = getDisplayTitle(note);
  const folderName = folders.getFolder(note.folderId)?.name ?? '';
  const hasSnippet = ![title, ''].includes(note.plainText.trim());
  const tagText = note.tags.map(tag => ` · #${tag}`).join('');
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <RowBackdrop background={background} />
      <NoteTouchable note={note} onOpenMenu={onOpenMenu} style={styles.row}>
        <IconBadge icon={noteStyle.icon} color={noteStyle.color} size={34} />
        <View style={styles.texts}>
          <Text
            numberOfLines={2}
            font={noteStyle.font}
            isBold
            style={{color: background.ink}}>
            <MarkedText
              segments={markMatches(title, terms)}
              markStyle={styles.mark}
            />
          </Text>
          {hasSnippet && (
            <NotePreview noteStyle={noteStyle} numberOfLines={1}>
              <MarkedText
                segments={buildSnippet(note.plainText, terms)}
                markStyle={styles.mark}
              />
            </NotePreview>
          )}
          <Text
            variant="caption"
            numberOfLines={1}
            style={{color: background.mutedInk}}>
            {isolateText(folderName)} ·{' '}
            {formatTimestamp(note.updatedAt, app.today)}
            <MarkedText
              segments={markMatches(tagText, terms)}
              markStyle={styles.mark}
            />
          </Text>
        </View>
      </NoteTouchable>
    </CardRow>
  );
});

const useStyles = createThemedStyles(theme => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: GAP, padding: GAP},
  texts: {flex: 1},
  mark: {backgroundColor: theme.highlight, color: theme.onSticky},
}));
