import {useState} from 'react';
import {useTheme} from '../../../src/components/hooks/use_theme';
import {MAX_YEAR, MIN_YEAR} from '../../../src/rules/months';
import {RADIUS, TOUCH_TARGET, TYPOGRAPHY} from '../../../src/theme/tokens';

const DATE_RANGE = {min: `${MIN_YEAR}-01-01`, max: `${MAX_YEAR}-12-31`};

function getInputStyle(theme) {
  return {
    ...TYPOGRAPHY.input,
    height: TOUCH_TARGET,
    padding: '0 12px',
    border: 0,
    borderRadius: RADIUS.control,
    background: theme.sunken,
    color: theme.ink,
    colorScheme: theme.isDark ? 'dark' : 'light',
  };
}

export function DateTimePicker({label, mode, value, onChange}) {
  // Unlike a phone's picker, the input holds invalid values during typing.
  const [invalidValue, setInvalidValue] = useState(null);

  function handleChange({target}) {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      value={invalidValue ?? value}
      {...(mode === 'date' && DATE_RANGE)}
      style={getInputStyle(useTheme())}
      onChange={handleChange}
      onBlur={() => setInvalidValue(null)}
    />
  );
}
