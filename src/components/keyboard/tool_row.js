import {ScrollView} from 'react-native';
import {createThemedStyles} from '../hooks/use_theme';

export function ToolRow({isPanel, contentStyle, children}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, isPanel && styles.panel]}
      contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {flexGrow: 0},
  panel: {backgroundColor: theme.canvas},
  content: {flexGrow: 1, alignItems: 'center', paddingVertical: 3},
}));
