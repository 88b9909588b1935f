import pick from 'lodash/pick';
import {observer} from 'mobx-react';
import {FOLDER_FORM_SCHEMA} from '../../rules/folder_form';
import {suggestColor} from '../../theme/colors';
import {DEFAULT_ICON} from '../../theme/icons/icon_ids';
import {Button} from '../controls/button';
import {useForm} from '../hooks/use_form';
import {useStores} from '../hooks/use_stores';
import {useCloseSheet} from '../sheets/sheet_context';
import {StylePicker} from '../style/picker/style_picker';
import {StyleFormSheet} from '../style/style_form_sheet';
import {useFolderStyle} from '../style/use_item_style';
import {FolderFormFields} from './folder_form_fields';
import {useNameDraft} from './use_name_draft';

const FOLDER_STYLE_FIELDS = ['color', 'icon', 'font', 'themeId'];

const RESET_LABELS = {
  font: 'Use the default font',
  themeId: 'Use the default background',
};

function buildNewFolder(existingFolders) {
  return {
    name: '',
    color: suggestColor(existingFolders.map(({color}) => color)),
    icon: DEFAULT_ICON,
    font: null,
    themeId: null,
    passcodeHash: null,
  };
}

/** Edits `folder`, or creates a folder if there is none. Resolves to its id. */
export const FolderFormSheet = observer(function FolderFormSheet({folder}) {
  const {folders, toasts} = useStores();
  const closeSheet = useCloseSheet();
  const form = useForm({
    schema: FOLDER_FORM_SCHEMA,
    initialValues: folder
      ? pick(folder, ['name', ...FOLDER_STYLE_FIELDS])
      : buildNewFolder(folders.active),
    async onSubmit(values) {
      if (!folder) {
        await toasts.reportFailure(
          folders.createFolder(values).then(closeForm),
        );
      } else if (await folder.update(values)) {
        closeForm(folder.id);
      }
    },
  });
  const discardNameDraft = useNameDraft(form, folder?.id);
  const folderStyle = useFolderStyle(form.values);

  function closeForm(folderId) {
    discardNameDraft();
    closeSheet(folderId);
  }

  const renderResetButton = field =>
    field in RESET_LABELS && (
      <Button
        label={RESET_LABELS[field]}
        variant="text"
        disabled={form.values[field] === null}
        onPress={() => form.setFieldValue(field, null)}
      />
    );

  return (
    <StyleFormSheet
      title={folder ? 'Edit folder' : 'New folder'}
      isDirty={form.dirty}
      isSaving={form.isSubmitting}
      onSave={form.submitForm}
      onDiscard={discardNameDraft}>
      <StylePicker
        fields={FOLDER_STYLE_FIELDS}
        itemStyle={folderStyle}
        preview={<FolderFormFields form={form} folder={folder} />}
        renderFooter={renderResetButton}
        onChange={changes =>
          form.setValues(values => ({...values, ...changes}))
        }
      />
    </StyleFormSheet>
  );
});
