import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getCardBackground} from '../../theme/background';
import {RADIUS} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {Badge} from '../controls/badge';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useTheme} from '../hooks/use_theme';
import {Backdrop} from '../style/backdrop';
import {IconBadge} from '../style/icon_badge';
import {useFolderStyle} from '../style/use_item_style';

const PADDING = 14;
const ICON_SIZE = 42;
const ICON_ROW_HEIGHT = 54;
const LINE_HEIGHT = 22;

export const FolderCard = observer(function FolderCard({folder}) {
  const {isDark} = useTheme();
  const {color, font, icon, themeId} = useFolderStyle(folder);
  const background = getCardBackground(themeId, isDark, color);
  return (
    <View>
      <View style={[styles.tab, {backgroundColor: color}]} />
      <View style={styles.body}>
        <Backdrop
          background={background}
          lineHeight={LINE_HEIGHT}
          lineOffset={PADDING + ICON_ROW_HEIGHT}
        />
        <View style={styles.iconRow}>
          <IconBadge icon={icon} color={color} size={ICON_SIZE} />
          <View style={styles.indicators}>
            {folder.hasPasscode && (
              <Icon
                icon={folder.is_locked ? Lock : LockOpen}
                size={18}
                color={background.mutedInk}
              />
            )}
            {folder.dueCount > 0 && <Badge count={folder.dueCount} />}
          </View>
        </View>
        <Text
          font={font}
          isBold
          numberOfLines={1}
          style={[styles.line, {color: background.ink}]}>
          {folder.name}
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          style={[styles.line, {color: background.mutedInk}]}>
          {formatCount(folder.noteCount, 'note')}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tab: {width: 68, height: 9, borderTopLeftRadius: 9, borderTopRightRadius: 9},
  body: {
    overflow: 'hidden',
    padding: PADDING,
    paddingBottom: 10,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: 0,
  },
  iconRow: {
    height: ICON_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  indicators: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  line: {lineHeight: LINE_HEIGHT},
});
