import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import {formatDateTime, formatLibrarySummary} from '../../rules/backup_labels';
import {ListRow} from '../cells/list_row';
import {Button} from '../controls/button';
import {Section} from '../layout/section';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

const MODE_ROWS = {
  merge: {
    label: 'Merge',
    icon: Merge,
    description:
      'Add it to what is here. Where a note differs, the newer copy stays and the other goes to Earlier versions.',
  },
  replace: {
    label: 'Replace',
    icon: Replace,
    description:
      'Start again from this backup. What is here now is kept, with its passcodes, under Earlier libraries.',
  },
  recoverFolder: {
    label: 'Restore this folder',
    icon: FolderInput,
    description:
      'Add only this folder, as it was then. The locked one moves to Trash and stays there, still locked.',
  },
};

/** Shows what a checked archive holds, and resolves to one of `modes`. */
export function ImportModeSheet({createdAt, summary, modes}) {
  const closeSheet = useCloseSheet();
  return (
    <FormSheet
      title={`Backup of ${formatDateTime(createdAt)}`}
      message={formatLibrarySummary(summary)}>
      <Section>
        {modes.map(mode => (
          <ListRow
            key={mode}
            {...MODE_ROWS[mode]}
            hasChevron
            onPress={() => closeSheet(mode)}
          />
        ))}
      </Section>
      <Button label="Cancel" variant="secondary" onPress={() => closeSheet()} />
    </FormSheet>
  );
}
