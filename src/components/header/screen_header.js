import {StyleSheet} from 'react-native';
import {MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {Text} from '../controls/text';
import {BackButton} from './back_button';
import {HeaderBar} from './header_bar';

/** The header of a pushed screen; children are its trailing buttons. */
export function ScreenHeader({title, onBack, children}) {
  return (
    <HeaderBar>
      <BackButton {...(onBack && {onPress: onBack})} />
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({title: {flex: 1}});
