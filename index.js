import {registerRootComponent} from 'expo';
import {createPhoneServices} from './phone';
import {App} from './src/screens/App';
import {createRootStore} from './src/stores/RootStore';

const store = createRootStore(createPhoneServices());
store.start();

registerRootComponent(() => <App store={store} />);
