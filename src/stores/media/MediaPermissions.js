import {flow} from 'mobx-state-tree';
import {BaseModel} from '../models/BaseModel';

/** Android reports a denial only in reply to a request, so it is kept here. */
export const MediaPermissions = BaseModel.named('MediaPermissions')
  .volatile(() => ({denied_names: []}))
  .views(self => ({
    isDenied(name) {
      return self.denied_names.includes(name);
    },
  }))
  .actions(self => {
    function setGranted(name, isGranted) {
      const otherNames = self.denied_names.filter(other => other !== name);
      self.denied_names = isGranted ? otherNames : [...otherNames, name];
    }

    return {
      /** Prompts on first use. Resolves to true if the permission is granted. */
      request: flow(function* (name) {
        const {permissions} = self.services;
        const isGranted =
          (yield permissions.isGranted(name)) ||
          (yield self.root.locks.runSystemPrompt(() =>
            permissions.request(name),
          ));
        setGranted(name, isGranted);
        return isGranted;
      }),

      /** Picks up permissions that were granted in the system's settings. */
      refresh: flow(function* () {
        for (const name of self.denied_names) {
          setGranted(name, yield self.services.permissions.isGranted(name));
        }
      }),
    };
  });
