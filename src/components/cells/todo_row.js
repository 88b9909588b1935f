import {observer} from 'mobx-react';
import {CardRow} from '../layout/card_row';
import {NoteMeta} from '../notes/note_meta';
import {NoteTitle} from '../notes/note_title';
import {SwipeableNoteRow} from '../notes/swipeable_note_row';
import {useNoteStyle} from '../style/use_item_style';

export const TodoRow = observer(function TodoRow({
  note,
  folderName,
  isFirst,
  isLast,
  isDraggable,
  offersUndo,
  onOpenMenu,
}) {
  const noteStyle = useNoteStyle(note);
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <SwipeableNoteRow
        note={note}
        noteStyle={noteStyle}
        isDraggable={isDraggable}
        offersUndo={offersUndo}
        onOpenMenu={onOpenMenu}>
        <NoteTitle
          note={note}
          noteStyle={noteStyle}
          isBold={false}
          numberOfLines={2}
        />
        <NoteMeta
          note={note}
          background={noteStyle.background}
          suffix={folderName}
        />
      </SwipeableNoteRow>
    </CardRow>
  );
});
