import {StyleSheet} from 'react-native';
import {Text} from '../controls/text';
import {BackButton} from '../header/back_button';
import {HeaderBar} from '../header/header_bar';

export function OverlayHeader({title, onBack, children}) {
  return (
    <HeaderBar>
      <BackButton onPress={onBack} />
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({title: {flex: 1}});
