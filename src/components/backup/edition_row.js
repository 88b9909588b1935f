import Leaf from 'lucide-react-native/icons/leaf';
import {observer} from 'mobx-react';
import {NavigationRow} from '../cells/navigation_row';
import {useStores} from '../hooks/use_stores';

export const EditionRow = observer(function EditionRow() {
  const {edition} = useStores();
  return (
    <NavigationRow
      label="Edition"
      icon={Leaf}
      value={edition.label}
      routeName="Edition"
    />
  );
});
