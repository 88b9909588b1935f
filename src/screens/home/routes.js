import {HomeScreen} from './HomeScreen';

export const HOME_SCREENS = {Home: {component: HomeScreen}};
