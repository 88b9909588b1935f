// The browser's counterpart of index.js: hands dev/services to the app.
import {when} from 'mobx';
import {AppRegistry} from 'react-native';
import {App} from '../src/screens/App';
import {createRootStore} from '../src/stores/RootStore';
import {createPreviewServices} from './services';
import {startFileServer} from './services/platform/files';

const store = createRootStore(createPreviewServices());
store.start();

async function addSampleLibrary(options) {
  const samples = await import('./samples/sample_library');
  await when(() => store.is_ready);
  return samples.addSampleLibrary(store.db, options);
}

/** Handles ?samples=N, then removes it so that a reload adds no more notes. */
function addRequestedSamples() {
  const url = new URL(location.href);
  const noteCount = Number(url.searchParams.get('samples'));
  if (noteCount > 0) {
    url.searchParams.delete('samples');
    history.replaceState(null, '', url);
    store.toasts.reportFailure(addSampleLibrary({noteCount, seed: Date.now()}));
  }
}

// For the browser's console, tests and benchmarks.
window.tuckleaf = {store, addSampleLibrary};
addRequestedSamples();

AppRegistry.registerComponent('main', () => () => <App store={store} />);
startFileServer().then(() => {
  AppRegistry.runApplication('main', {
    rootTag: document.getElementById('root'),
  });
  if (import.meta.env.DEV && navigator.onLine) {
    fetch('/cache-app');
  }
});
