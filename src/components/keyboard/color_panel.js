import Ban from 'lucide-react-native/icons/ban';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {getColorForm} from '../../editor/note_metrics';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../../theme/text_colors';
import {Icon} from '../controls/icon';
import {iconButtonStyles} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';
import {ToolRow} from './tool_row';

const PANELS = {
  textColor: {
    colors: [{id: null, name: 'Default colour'}, ...TEXT_COLORS],
    stateField: 'textColorId',
  },
  highlight: {
    colors: [{id: null, name: 'No highlight'}, ...HIGHLIGHT_COLORS],
    stateField: 'highlightId',
  },
};

/** `command` is 'textColor' or 'highlight'. */
export const ColorPanel = observer(function ColorPanel({
  command,
  background,
  onDone,
}) {
  const {commands, page} = useStores().editor;
  const styles = useStyles();
  const {colors, stateField} = PANELS[command];
  const selectedId = page.state[stateField];

  function selectColor(colorId) {
    commands.runAtCaret(command, colorId);
    onDone();
  }

  return (
    <ToolRow isPanel contentStyle={styles.row}>
      {colors.map(color => (
        <Touchable
          key={color.name}
          role="radio"
          label={color.name}
          aria-checked={color.id === selectedId}
          style={iconButtonStyles.target}
          onPress={() => selectColor(color.id)}>
          <View
            style={[
              styles.ring,
              color.id === selectedId && styles.selectedRing,
            ]}>
            {color.id ? (
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: getColorForm(color, background)},
                ]}
              />
            ) : (
              <Icon icon={Ban} size={28} tone="muted" />
            )}
          </View>
        </Touchable>
      ))}
    </ToolRow>
  );
});

const useStyles = createThemedStyles(theme => ({
  row: {justifyContent: 'center'},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 18,
  },
  selectedRing: {borderColor: theme.accent},
  swatch: {width: 28, height: 28, borderRadius: 14},
}));
