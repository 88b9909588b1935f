import {EDITOR_SCREENS} from '../editor/routes';
import {MainTabs} from './MainTabs';
import {createStack} from './create_stack';

export const RootStack = createStack({
  Tabs: {component: MainTabs},
  ...EDITOR_SCREENS,
});
