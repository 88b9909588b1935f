import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../hooks/use_theme';
import {Icon} from './icon';
import {IconButton} from './icon_button';
import {TextInput} from './text_input';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={20} tone="muted" />
      <TextInput
        isInline
        aria-label={label}
        placeholder={label}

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
    minHeight: 46,
    paddingHorizontal: 8,
  },
}));
