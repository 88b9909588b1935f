import Bell from 'lucide-react-native/icons/bell';
import {observer} from 'mobx-react';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../hooks/use_stores';
import {NotificationsOffRow} from './notifications_off_row';

export const OverdueReminderRow = observer(function OverdueReminderRow() {
  const {settings} = useStores();
  return (
    <>
      <SwitchRow
        label="Remind me when overdue"
        description="Once, at 9:00 the next day"
        icon={Bell}
        isOn={settings.overdueAlarm}
        onChange={overdueAlarm => settings.update({overdueAlarm})}
      />
      {settings.overdueAlarm && <NotificationsOffRow />}
    </>
  );
});
