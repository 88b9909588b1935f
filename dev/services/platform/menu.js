import {Touchable} from '../../../src/components/controls/touchable';
import {useMenu} from '../../../src/components/sheets/menu_sheet';

export function Menu({label, items, children}) {
  const openMenu = useMenu();
  return (
    <Touchable label={label} onPress={() => openMenu(label, items)}>
      {children}
    </Touchable>
  );
}
