import Palette from 'lucide-react-native/icons/palette';
import {observer} from 'mobx-react';
import {APPEARANCES} from '../../theme/appearances';
import {NavigationRow} from '../cells/navigation_row';
import {useStores} from '../hooks/use_stores';

export const AppearanceRow = observer(function AppearanceRow() {
  const {settings} = useStores();
  return (
    <NavigationRow
      label="Appearance"
      icon={Palette}
      value={APPEARANCES.find(({id}) => id === settings.appearance).name}
      routeName="Appearance"
    />
  );
});
