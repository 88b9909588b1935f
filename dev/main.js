import {AppRegistry} from 'react-native';
import iconUrl from '../assets/icon.svg';
import {App} from '../src/screens/App';
import {createRootStore} from '../src/stores/RootStore';
import {registerFonts} from './fonts';
import {createPreviewServices} from './services';
import {startFileServer} from './services/platform/files';

document.querySelector('link[rel=icon]').href = iconUrl;
registerFonts();

const store = createRootStore(createPreviewServices());
store.start();

// For the browser's console, tests and benchmarks.
window.tuckleaf = {
  store,
  async addSampleLibrary(options) {
    const {addSampleLibrary} = await import('./samples/sample_library');
    return addSampleLibrary(store.db, options);
  },
};

await startFileServer();
AppRegistry.registerComponent('main', () => () => <App store={store} />);
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});
