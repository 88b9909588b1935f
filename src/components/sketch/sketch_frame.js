import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {when} from 'mobx';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ATTACHMENT_KIND_LABELS} from '../../rules/attachments';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {ScreenHeader} from '../header/screen_header';
import {useBusyTask} from '../hooks/use_busy_task';
import {useStores} from '../hooks/use_stores';
import {Screen} from '../layout/screen';
import {useMenu} from '../sheets/menu_sheet';
import {Overlay} from '../sheets/overlay';
import {useCloseSheet} from '../sheets/sheet_context';

/**
 * The screen around a drawing or a map. Resolves to an attachment that has a
 * snapshot of `svgRef`, or to null if the sketch was discarded.
 */
export const SketchFrame = observer(function SketchFrame({
  sketch,
  svgRef,
  headerControls,
  toolbar,
  children,
}) {
  const {media} = useStores();
  const {bottom} = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const openMenu = useMenu();

  const [isSaving, saveSketch] = useBusyTask(async () => {
    // The snapshot is of the mounted Svg, which must have rendered the scene.
    await when(() => !sketch.is_scene_loading);
    await new Promise(resolve => requestAnimationFrame(resolve));
    closeSheet(await media.saveSketch(sketch, svgRef.current));
  });

  function confirmClose() {
    openMenu(`Save this ${sketch.kind}?`, [
      sketch.can_save && {
        label: `Save ${sketch.kind}`,
        icon: Check,
        onPress: saveSketch,
      },
      {label: 'Keep editing', icon: Pencil, onPress() {}},
      {
        label: 'Discard changes',
        icon: Trash,
        isDestructive: true,
        onPress: () => closeSheet(null),
      },
    ]);
  }

  function requestClose() {
    if (isSaving) {
      return;
    }
    if (sketch.has_changes) {
      confirmClose();
    } else {
      closeSheet(null);
    }
  }

  const header = (
    <ScreenHeader
      title={ATTACHMENT_KIND_LABELS[sketch.kind]}
      onBack={requestClose}>
      {headerControls}
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!sketch.can_undo || isSaving}
        onPress={() => sketch.undo()}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!sketch.can_redo || isSaving}
        onPress={() => sketch.redo()}
      />
      <Button
        label="Save"
        isBusy={isSaving}
        disabled={!sketch.can_save}
        style={styles.saveButton}
        onPress={saveSketch}
      />
    </ScreenHeader>
  );
  return (
    <Overlay onRequestClose={requestClose}>
      <Screen header={header}>
        <View style={[styles.content, isSaving && styles.inert]}>
          {children}
          <View style={[styles.toolbar, {marginBottom: bottom}]}>
            {toolbar}
          </View>
        </View>
      </Screen>
    </Overlay>
  );
});

const styles = StyleSheet.create({
  saveButton: {marginLeft: 4, marginRight: 6},
  content: {flex: 1},
  inert: {pointerEvents: 'none'},
  toolbar: {padding: 6},
});
