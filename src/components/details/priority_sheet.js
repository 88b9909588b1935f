import {PRIORITY_LABELS} from '../../rules/note_types';
import {ListRow} from '../cells/list_row';
import {Sheet} from '../sheets/sheet';

export function PrioritySheet({note, onFinish}) {
  return (
    <Sheet title="Priority">
      {PRIORITY_LABELS.map((label, priority) => (
        <ListRow
          key={label}
          label={label}
          isChecked={priority === note.priority}
          onPress={() => onFinish({priority})}
        />
      ))}
    </Sheet>
  );
}
