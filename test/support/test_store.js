import {destroy, isAlive} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {addCleanup, createTemporaryDirectory} from './cleanup';
import {createTestServices} from './services';

export async function stopStore(store) {
  if (isAlive(store)) {
    await store.library.close();
    destroy(store);
  }
}

/** Starts the app's stores on Node services in a temporary directory. */
export async function startStore(serviceOverrides) {
  const store = createRootStore({
    ...createTestServices(createTemporaryDirectory()),
    ...serviceOverrides,
  });
  addCleanup(() => stopStore(store));
  await store.start();
  return store;
}

/** Returns a new root store on the same services and files. */
export async function restartStore(store) {
  const {services} = store;
  await stopStore(store);
  return startStore(services);
}
