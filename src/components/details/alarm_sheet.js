import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {NotificationsOffRow} from '../calendar/notifications_off_row';
import {useStores} from '../hooks/use_stores';
import {DetailSheet} from './detail_sheet';
import {PickerRow} from './picker_row';
import {SheetCaption} from './sheet_caption';

function getWarning({alarmAt, done}, now) {
  if (done) {
    return 'This to-do is done, so its alarm will not ring.';
  }
  return alarmAt <= now ? 'This time has passed. Choose a later one.' : null;
}

export const AlarmSheet = observer(function AlarmSheet({
  note,
  onChange,
  onFinish,
}) {
  const {app, reminders} = useStores();
  const warning = getWarning(note, app.now);
  const setAlarmAt = alarmAt => onChange({alarmAt});

  useEffect(() => {
    reminders.requestPermission();
  }, [reminders]);

  return (
    <DetailSheet title="Alarm" onRemove={() => onFinish({alarmAt: null})}>
      <PickerRow mode="date" wallClock={note.alarmAt} onChange={setAlarmAt} />
      <PickerRow mode="time" wallClock={note.alarmAt} onChange={setAlarmAt} />
      {warning !== null && (
        <SheetCaption role="alert" tone="danger">
          {warning}
        </SheetCaption>
      )}
      <NotificationsOffRow />
    </DetailSheet>
  );
});
