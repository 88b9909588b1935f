import BellOff from 'lucide-react-native/icons/bell-off';
import {observer} from 'mobx-react';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';

/** Links to the system's settings while notification permission is denied. */
export const NotificationsOffRow = observer(function NotificationsOffRow() {
  const {reminders, services, toasts} = useStores();
  return (
    reminders.is_permission_denied && (
      <ListRow
        role="link"
        label="Notifications off"
        description="Nothing will ring until you allow them in system settings."
        icon={BellOff}
        isDestructive
        hasChevron
        onPress={() =>
          toasts.reportFailure(services.links.openSystemSettings())
        }
      />
    )
  );
});
