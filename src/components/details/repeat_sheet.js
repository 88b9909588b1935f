import {REPEAT_LABELS} from '../../rules/repeats';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {Sheet} from '../sheets/sheet';

export function RepeatSheet({note, onFinish}) {
  const {app} = useStores();

  function selectRepeat(repeat) {
    const needsDueDate = repeat !== 'none' && note.dueAt === null;
    onFinish({repeat, ...(needsDueDate && {dueAt: app.today})});
  }

  return (
    <Sheet title="Repeat">
      {Object.entries(REPEAT_LABELS).map(([repeat, label]) => (
        <ListRow
          key={repeat}
          label={label}
          isChecked={repeat === note.repeat}
          onPress={() => selectRepeat(repeat)}
        />
      ))}
    </Sheet>
  );
}
