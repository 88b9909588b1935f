import {EDITOR_SCREENS} from '../editor/routes';
import {MEDIA_SCREENS} from '../media/routes';
import {MainTabs} from './MainTabs';
import {createStack} from './create_stack';

export const RootStack = createStack({
  Tabs: {component: MainTabs},
  ...EDITOR_SCREENS,
  ...MEDIA_SCREENS,
});
