import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/tokens';
import {FolderCard} from '../cells/folder_card';
import {FormField} from '../controls/form_field';
import {useWindowLayout} from '../hooks/use_window_layout';
import {PasscodeField} from '../locks/passcode_field';

/** The folder's live card beside its Name and Passcode fields. */
export const FolderFormFields = observer(function FolderFormFields({
  form,
  folder,
}) {
  const {isWide} = useWindowLayout();
  const {name, passcodeHash} = form.values;
  const hasPasscode = folder?.hasPasscode ?? Boolean(passcodeHash);
  const draftFolder = {
    ...form.values,
    name: name.trim() || 'New folder',
    noteCount: folder?.noteCount ?? 0,
    hasPasscode,
    is_locked: hasPasscode,
  };
  const columnStyle = !isWide && styles.column;
  return (
    <View style={isWide ? styles.stack : styles.row}>
      <View accessible role="img" aria-label="Preview" style={columnStyle}>
        <FolderCard folder={draftFolder} />
      </View>
      <View style={[styles.fields, columnStyle]}>
        <FormField
          form={form}
          name="name"
          label="Name"
          autoFocus={!folder}
          enterKeyHint="done"
        />
        <PasscodeField
          folderId={folder?.id}
          draft={draftFolder}
          onChange={hash => form.setFieldValue('passcodeHash', hash)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // In landscape only the top of the column stays above the keyboard.
  stack: {flexDirection: 'column-reverse', gap: GAP},
  row: {flexDirection: 'row', gap: GAP},
  column: {flex: 1},
  fields: {minWidth: 162, justifyContent: 'flex-end', gap: 8},
});
