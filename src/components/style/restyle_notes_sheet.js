import isEmpty from 'lodash/isEmpty';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {getDisplayTitle, getSingleLinePreview} from '../../rules/note_preview';
import {
  hasOwnStyle,
  INHERITED_STYLE,
  listMixedFields,
  STYLE_FIELDS,
} from '../../theme/item_style';
import {Button} from '../controls/button';
import {useBusyTask} from '../hooks/use_busy_task';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {useCloseSheet} from '../sheets/sheet_context';
import {StylePicker} from './picker/style_picker';
import {StyleFormSheet} from './style_form_sheet';
import {StyleSample} from './style_sample';
import {useNoteStyle} from './use_item_style';

/**
 * Stores the chosen fields in all `notes` and leaves their other fields alone.
 * Resolves to true if it stored any.
 */
export const RestyleNotesSheet = observer(function RestyleNotesSheet({notes}) {
  const {notes: noteStore} = useStores();
  const closeSheet = useCloseSheet();
  const [changes, setChanges] = useState({});
  const restyledNotes = notes.map(note => ({...note, ...changes}));
  const [firstNote] = restyledNotes;
  const noteStyle = useNoteStyle(firstNote);

  const [isSaving, saveChanges] = useBusyTask(async () => {
    if (isEmpty(changes)) {
      closeSheet(false);
    } else if (await noteStore.updateNotes(notes, changes)) {
      closeSheet(true);
    }
  });

  const preview = (
    <>
      <Card>
        <StyleSample
          itemStyle={noteStyle}
          title={getDisplayTitle(firstNote)}
          text={getSingleLinePreview(firstNote)}
          showsIcon
        />
      </Card>
      <Button
        label="Use folder’s style"
        variant="text"
        disabled={!restyledNotes.some(hasOwnStyle)}
        onPress={() => setChanges(INHERITED_STYLE)}
      />
    </>
  );

  return (
    <StyleFormSheet
      title={notes.length === 1 ? 'Note style' : `Style ${notes.length} notes`}
      isDirty={!isEmpty(changes)}
      isSaving={isSaving}
      onSave={saveChanges}>
      <StylePicker
        fields={STYLE_FIELDS}
        itemStyle={noteStyle}
        mixedFields={listMixedFields(restyledNotes)}
        preview={preview}
        onChange={fields => setChanges(current => ({...current, ...fields}))}
      />
    </StyleFormSheet>
  );
});
