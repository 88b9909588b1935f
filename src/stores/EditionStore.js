import {flow, types} from 'mobx-state-tree';
import {
  EDITION_LABELS,
  LITE_BACKGROUND_IDS,
  LITE_MAX_LOCKED_FOLDERS,
  LITE_MAX_SYNCED_NOTES,
} from '../rules/edition_limits';
import {BaseModel} from './models/BaseModel';

export const EditionStore = BaseModel.named('EditionStore')
  .props({
    name: types.optional(
      types.enumeration(Object.keys(EDITION_LABELS)),
      'lite',
    ),
  })
  .views(self => ({
    get is_full() {
      return self.name === 'full';
    },
    get label() {
      return EDITION_LABELS[self.name];
    },
    get can_lock_another_folder() {
      const {active} = self.root.folders;
      const lockCount = active.filter(folder => folder.hasPasscode).length;
      return self.is_full || lockCount < LITE_MAX_LOCKED_FOLDERS;
    },
    get max_synced_notes() {
      return self.is_full ? Infinity : LITE_MAX_SYNCED_NOTES;
    },
    isBackgroundAvailable(themeId) {
      return self.is_full || LITE_BACKGROUND_IDS.includes(themeId);
    },
  }))
  .actions(self => ({
    load: flow(function* () {
      self.name = yield self.services.entitlements.getEdition();
    }),

    async purchaseFull() {
      await self.services.entitlements.purchaseFull();
      await self.load();
    },

    async restorePurchase() {
      await self.services.entitlements.restore();
      await self.load();
      self.root.toasts.show(
        self.is_full
          ? 'You have Tuckleaf Full.'
          : 'Full is a separate app. If you have bought it, Get Full installs it again for free.',
      );
    },
  }));
