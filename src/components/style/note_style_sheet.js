import {observer} from 'mobx-react';
import {useState} from 'react';
import {
  hasOwnStyle,
  INHERITED_STYLE,
  STYLE_FIELDS,
} from '../../theme/item_style';
import {Button} from '../controls/button';
import {useWindowLayout} from '../hooks/use_window_layout';
import {Card} from '../layout/card';
import {Sheet} from '../sheets/sheet';
import {StylePicker} from './picker/style_picker';
import {StyleSample} from './style_sample';
import {useNoteStyle} from './use_item_style';

/**
 * Reports each choice to `onChange` at once. The open note shows above the
 * sheet as the preview.
 */
export const NoteStyleSheet = observer(function NoteStyleSheet({
  note: initialNote,
  onChange,
}) {
  const {isShort, isWide} = useWindowLayout();
  // On a phone in landscape the sheet covers the note, so it shows a sample.
  const coversNote = isShort && isWide;
  const partialHeight = isShort ? '62%' : '53%';
  const [note, setNote] = useState(initialNote);
  const noteStyle = useNoteStyle(note);

  function applyChanges(changes) {
    setNote(current => ({...current, ...changes}));
    onChange(changes);
  }

  return (
    <Sheet
      title="Note style"
      height={coversNote ? '90%' : partialHeight}
      isDimmed={false}
      isScrollable={false}
      trailing={
        <Button
          label="Use folder’s style"
          variant="text"
          disabled={!hasOwnStyle(note)}
          onPress={() => applyChanges(INHERITED_STYLE)}
        />
      }>
      <StylePicker
        fields={STYLE_FIELDS}
        itemStyle={noteStyle}
        preview={
          coversNote && (
            <Card>
              <StyleSample itemStyle={noteStyle} showsIcon />
            </Card>
          )
        }
        onChange={applyChanges}
      />
    </Sheet>
  );
});
