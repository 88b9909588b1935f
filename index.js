import {registerRootComponent} from 'expo';
import {createPhoneServices} from './phone';
import {syncNativeAppearance} from './phone/platform/native_appearance';
import {App} from './src/screens/App';
import {createRootStore} from './src/stores/RootStore';

const store = createRootStore(createPhoneServices());
store.start();
syncNativeAppearance(store.settings);

registerRootComponent(() => <App store={store} />);
