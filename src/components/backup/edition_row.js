import {useNavigation} from '@react-navigation/native';
import Leaf from 'lucide-react-native/icons/leaf';
import {observer} from 'mobx-react';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';

export const EditionRow = observer(function EditionRow() {
  const {edition} = useStores();
  const navigation = useNavigation();
  return (
    <ListRow
      label="Edition"
      icon={Leaf}
      value={edition.label}
      hasChevron
      onPress={() => navigation.navigate('Edition')}
    />
  );
});
