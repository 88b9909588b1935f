import {TabHeader} from '../../components/header/tab_header';
import {Screen} from '../../components/layout/screen';

export function SearchScreen() {
  return <Screen header={<TabHeader title="Search" />} />;
}
