import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {TextInput, View} from 'react-native';
import {RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../hooks/use_theme';
import {Icon} from './icon';
import {IconButton} from './icon_button';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={20} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.muted}
        selectionColor={theme.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear"
          size={20}
          tone="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.sunken,
  },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 8,
    color: theme.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
