import {useNavigation} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import {observer} from 'mobx-react';
import {APPEARANCES} from '../../theme/appearances';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';

export const AppearanceRow = observer(function AppearanceRow() {
  const {settings} = useStores();
  const navigation = useNavigation();
  return (
    <ListRow
      label="Appearance"
      icon={Palette}
      value={APPEARANCES.find(({id}) => id === settings.appearance).name}
      hasChevron
      onPress={() => navigation.navigate('Appearance')}
    />
  );
});
