import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {View} from 'react-native';
import {getBackground} from '../../../theme/background';
import {RADIUS} from '../../../theme/tokens';
import {Icon} from '../../controls/icon';
import {Text} from '../../controls/text';
import {useTheme} from '../../hooks/use_theme';
import {Backdrop} from '../backdrop';
import {Choice} from './choice';
import {SelectionRing} from './selection_ring';
import {useTileStyles} from './tile_styles';

const SAMPLE_LINE_HEIGHT = 16;
const SAMPLE_LINE_OFFSET = 8;

export const BackgroundTile = memo(function BackgroundTile({
  themeId,
  color,
  font,
  isAvailable,
  isChecked,
  onChoose,
}) {
  const styles = useTileStyles();
  const background = getBackground(themeId, useTheme().isDark, color);
  const {ink, name} = background;
  return (
    <Choice
      label={isAvailable ? name : `${name}, Full only`}
      isChecked={isChecked}
      onPress={() => onChoose(themeId)}>
      <View>
        {isChecked && <SelectionRing radius={RADIUS.control} />}
        <View style={styles.frame}>
          <View
            style={background.tile ? styles.zoomedOutSample : styles.sample}>
            <Backdrop
              background={background}
              lineHeight={SAMPLE_LINE_HEIGHT}
              lineOffset={SAMPLE_LINE_OFFSET}
            />
          </View>
          <Text font={font} style={{color: ink}}>
            Aa
          </Text>
          {!isAvailable && (
            <View style={styles.cornerIcon}>
              <Icon icon={Lock} size={13} color={ink} />
            </View>
          )}
        </View>
      </View>
      <Text variant="caption" numberOfLines={1} style={styles.caption}>
        {name}
      </Text>
    </Choice>
  );
});
