import ImagePlus from 'lucide-react-native/icons/image-plus';
import {View} from 'react-native';
import {Icon} from '../../controls/icon';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {useTileStyles} from './tile_styles';

export function PhotoButton({hasPhoto, onPress}) {
  const styles = useTileStyles();
  return (
    <Touchable label={hasPhoto ? 'Change photo' : 'Photo'} onPress={onPress}>
      <View style={[styles.frame, styles.emptyFrame]}>
        <Icon icon={ImagePlus} />
      </View>
      <Text variant="caption" style={styles.caption}>
        {hasPhoto ? 'Change' : 'Photo'}
      </Text>
    </Touchable>
  );
}
