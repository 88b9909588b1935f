import {StyleSheet, View} from 'react-native';
import {MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {Text} from '../controls/text';
import {HeaderBar} from './header_bar';

/** The header of a tab's first screen; children are its trailing buttons. */
export function TabHeader({title, overline, children}) {
  return (
    <HeaderBar>
      <View style={styles.titles}>
        {Boolean(overline) && (
          <Text variant="caption" tone="muted">
            {overline}
          </Text>
        )}
        <Text
          variant="display"
          role="heading"
          maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
          numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1, paddingLeft: 10, paddingTop: 16, paddingBottom: 8},
});
