import * as v from 'valibot';
import {Button} from '../controls/button';
import {FormField} from '../controls/form_field';
import {useForm} from '../hooks/use_form';
import {useStores} from '../hooks/use_stores';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';

const schema = v.object({
  name: v.pipe(v.string(), v.trim(), v.nonEmpty('Give the folder a name.')),
});

export function FolderFormSheet({folder}) {
  const {folders} = useStores();
  const closeSheet = useCloseSheet();
  const form = useForm({
    schema,
    initialValues: {name: folder?.name ?? ''},
    async onSubmit(values) {
      await (folder
        ? folder.update(values)
        : folders.createFolder({...values, color: '#2F6BD0', icon: 'folder'}));
      closeSheet();
    },
  });
  return (
    <Sheet
      title={folder ? 'Edit folder' : 'New folder'}
      trailing={
        <Button label="Save" variant="text" onPress={form.submitForm} />
      }>
      <FormField form={form} name="name" label="Name" />
    </Sheet>
  );
}
