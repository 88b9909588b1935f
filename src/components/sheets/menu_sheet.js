import {useCallback} from 'react';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {Sheet} from './sheet';
import {useCloseSheet} from './sheet_context';

function MenuSheet({title, items}) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      {items.map((item, index) => (
        <ListRow key={index} {...item} onPress={() => closeSheet(item)} />
      ))}
    </Sheet>
  );
}

/**
 * Returns `openMenu(title, items)`. Items are ListRow props, and falsy entries
 * are skipped. The chosen item's `onPress` runs after the menu has closed.
 */
export function useMenu() {
  const {sheets} = useStores();
  return useCallback(
    async (title, items) => {
      const item = await sheets.open(MenuSheet, {
        title,
        items: items.filter(Boolean),
      });
      return item?.onPress();
    },
    [sheets],
  );
}
