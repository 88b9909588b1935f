import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {PERMISSION_DENIED_MESSAGES} from '../../rules/permission_messages';
import {MARGIN} from '../../theme/tokens';
import {ListRow} from '../cells/list_row';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {useBusyTask} from '../hooks/use_busy_task';
import {useStores} from '../hooks/use_stores';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';

const SOURCES = [
  {id: 'camera', label: 'Take a photo', icon: Camera, permission: 'camera'},
  {id: 'photos', label: 'Photo library', icon: Images, permission: 'photos'},
  {id: 'drawing', label: 'Drawing', icon: PenLine},
  {id: 'map', label: 'Map', icon: MapPin, permission: 'location'},
];

/** Resolves to the id of a source, once its permission has been granted. */
export const AttachSheet = observer(function AttachSheet() {
  const {app, media, services, toasts} = useStores();
  const {permissions} = media;
  const closeSheet = useCloseSheet();

  useEffect(() => {
    permissions.refresh();
  }, [app.is_foreground, permissions]);

  const [isBusy, chooseSource] = useBusyTask(async ({id, permission}) => {
    if (!permission || (await permissions.request(permission))) {
      closeSheet(id);
    }
  });

  return (
    <Sheet title="Attach">
      {SOURCES.map(source =>
        permissions.isDenied(source.permission) ? (
          <ListRow
            key={source.id}
            accessible
            role="button"
            aria-disabled
            label={source.label}
            description={PERMISSION_DENIED_MESSAGES[source.permission]}
            leading={<Icon icon={source.icon} tone="muted" />}
          />
        ) : (
          <ListRow
            key={source.id}
            label={source.label}
            icon={source.icon}
            disabled={isBusy}
            onPress={() => chooseSource(source)}
          />
        ),
      )}
      {permissions.denied_names.length > 0 && (
        <Button
          label="Open Settings"
          variant="secondary"
          style={styles.settingsButton}
          onPress={() =>
            toasts.reportFailure(services.links.openSystemSettings())
          }
        />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  settingsButton: {marginHorizontal: MARGIN, marginTop: 8},
});
