import memoize from 'lodash/memoize';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {LIGHT_THEME} from '../../theme/tokens';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is created once per theme. */
export function createThemedStyles(buildStyles) {
  const getStyles = memoize(theme => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
