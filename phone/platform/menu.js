import {MenuView} from '@react-native-menu/menu';

function toMenuAction({label, isChecked, isDestructive = false}, index) {
  return {
    id: String(index),
    title: label,
    attributes: {destructive: isDestructive},
    // Android draws a checkbox for any state, including 'off'.
    ...(isChecked !== undefined && {state: isChecked ? 'on' : 'off'}),
  };
}

export function Menu({label, value, items, children}) {
  return (
    <MenuView
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{text: value}}
      actions={items.map(toMenuAction)}
      onPressAction={({nativeEvent}) =>
        items[Number(nativeEvent.event)].onPress()
      }>
      {children}
    </MenuView>
  );
}
