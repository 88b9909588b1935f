import {applySnapshot, flow, getSnapshot, types} from 'mobx-state-tree';
import {BaseModel} from './models/BaseModel';

const STORAGE_KEY = 'settings';

export const SettingsStore = BaseModel.named('SettingsStore')
  .props({
    appearance: 'system',
    transitionFix: false,
    overdueAlarm: true,
    syncTarget: 'none',
    defaultStyle: types.frozen({}),
    recentColors: types.frozen([]),
    lastBackupAt: types.maybeNull(types.number),
  })
  .actions(self => ({
    load: flow(function* () {
      const json = yield self.services.settings.getItem(STORAGE_KEY);
      applySnapshot(self, JSON.parse(json) ?? {});
    }),

    update(changes) {
      Object.assign(self, changes);
      const json = JSON.stringify(getSnapshot(self));
      return self.root.toasts.reportFailure(
        self.services.settings.setItem(STORAGE_KEY, json),
      );
    },
  }));
