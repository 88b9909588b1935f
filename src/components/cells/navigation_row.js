import {useNavigation} from '@react-navigation/native';
import {ListRow} from './list_row';

/** A ListRow that opens the screen called `routeName`. */
export function NavigationRow({routeName, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
