import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Tag from 'lucide-react-native/icons/tag';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {PinLabelSheet} from './pin_label_sheet';

export const PinToolbar = observer(function PinToolbar({sketch}) {
  const {sheets} = useStores();
  const {pin} = sketch;
  return (
    <View style={styles.toolbar}>
      <Text variant="detail" tone="muted" style={styles.hint}>
        {pin ? 'Tap to move the pin.' : 'Tap a place to pin it.'}
      </Text>
      {pin ? (
        <>
          <Button
            label={pin.label ? 'Edit label' : 'Add label'}
            icon={Tag}
            variant="secondary"
            onPress={() => sheets.open(PinLabelSheet, {sketch})}
          />
          <IconButton
            icon={MapPinOff}
            label="Remove pin"
            onPress={() => sketch.removePin()}
          />
        </>
      ) : (
        <Button
          label="Pin the centre"
          icon={MapPin}
          variant="secondary"
          onPress={() => sketch.dropPin()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
  },
  hint: {flex: 1, paddingLeft: 4},
});
