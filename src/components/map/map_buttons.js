import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {ActivityIndicator, View} from 'react-native';
import {MAX_ZOOM, MIN_ZOOM} from '../../rules/map/geometry.mjs';
import {GAP, RADIUS, RAISED_SHADOW} from '../../theme/tokens';
import {IconButton, iconButtonStyles} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles, useTheme} from '../hooks/use_theme';

export const MapButtons = observer(function MapButtons({sketch}) {
  const {toasts} = useStores();
  const theme = useTheme();
  const styles = useStyles();

  async function centerOnDevice() {
    if (!(await sketch.centerOnDevice())) {
      toasts.show('Can’t find where you are. You can still move the map.');
    }
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Plus}
        label="Zoom in"
        disabled={sketch.zoom >= MAX_ZOOM}
        onPress={() => sketch.stepZoom(1)}
      />
      <IconButton
        icon={Minus}
        label="Zoom out"
        disabled={sketch.zoom <= MIN_ZOOM}
        onPress={() => sketch.stepZoom(-1)}
      />
      {sketch.is_locating ? (
        <ActivityIndicator
          aria-label="Finding where you are"
          color={theme.accent}
          style={iconButtonStyles.target}
        />
      ) : (
        <IconButton
          icon={LocateFixed}
          label="Centre on me"
          tone="accent"
          onPress={centerOnDevice}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  buttons: {
    position: 'absolute',
    right: GAP,
    bottom: 2 * GAP,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
    boxShadow: RAISED_SHADOW,
  },
}));
