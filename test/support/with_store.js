import {destroy} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {createTestServices} from './services';

/** Calls `task(store)` with a store on `directory`. It does not need Jest. */
export async function withStore(directory, task) {
  const store = createRootStore(createTestServices(directory));
  await store.start();
  try {
    return await task(store);
  } finally {
    await store.library.close();
    destroy(store);
  }
}
