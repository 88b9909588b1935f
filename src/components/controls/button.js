import {ActivityIndicator} from 'react-native';
import {RADIUS, TOUCH_TARGET} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../hooks/use_theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const VARIANT_TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  destructive: 'onDanger',
  text: 'accent',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  tone = VARIANT_TONES[variant],
  isBusy = false,
  disabled,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {isBusy && <ActivityIndicator color={theme[tone]} aria-hidden />}
      {icon && !isBusy && <Icon icon={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: theme.accent},
  secondary: {backgroundColor: theme.sunken},
  destructive: {backgroundColor: theme.danger},
  text: {paddingHorizontal: 8},
}));
