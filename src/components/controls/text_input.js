import {Platform, TextInput as NativeTextInput} from 'react-native';
import {TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../hooks/use_theme';

const SELECTION_ALPHA_HEX = '55';

/** With `isInline`, the input fills a row whose parent draws the frame. */
export function TextInput({isInline, style, ...props}) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      // In landscape, Android would otherwise cover the app with its own editor.
      disableFullscreenUI
      placeholderTextColor={theme.muted}
      cursorColor={theme.accent}
      selectionHandleColor={theme.accent}
      // iOS makes this colour translucent behind text, and Android does not.
      selectionColor={Platform.select({
        android: theme.accent + SELECTION_ALPHA_HEX,
        default: theme.accent,
      })}
      style={[styles.input, isInline && styles.inline, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  input: {...TYPOGRAPHY.input, color: theme.ink, outlineColor: theme.accent},
  inline: {flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0},
}));
