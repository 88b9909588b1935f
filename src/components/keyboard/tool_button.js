import {observer} from 'mobx-react';
import {View} from 'react-native';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';
import {TOOLS} from './tools';

export const ToolButton = observer(function ToolButton({
  name,
  width,
  isExpanded,
  onPress,
}) {
  const {page} = useStores().editor;
  const styles = useStyles();
  const {icon, label} = TOOLS[name];
  const isActive = isExpanded || page.isActive(name);
  return (
    <View style={[styles.cell, {width}]}>
      <IconButton
        icon={icon}
        label={label}
        size={21}
        tone={isActive ? 'accent' : 'ink'}
        accessibilityState={{selected: isActive}}
        aria-pressed={isActive}
        disabled={page.isDisabled(name) && !isExpanded}
        style={isActive && styles.active}
        onPress={onPress}
      />
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  cell: {alignItems: 'center'},
  active: {backgroundColor: theme.accentTint},
}));
