import {addDisposer, isAlive} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {parseReminderId} from '../rules/reminders';
import {addReaction} from './add_reaction';
import {BaseModel} from './models/BaseModel';
import {createReminderScheduler, planReminders} from './reminder_planner';

/** Synchronizes the system's scheduled notifications with the database. */
export const ReminderStore = BaseModel.named('ReminderStore')
  .volatile(() => ({
    permission: null,
    has_reminders: false,
    has_failed: false,
    tapped_reminder: null,
  }))
  .views(self => ({
    get is_permission_denied() {
      return self.permission === 'denied';
    },
    /** The prompt waits for sheets, so that it never interrupts Quick Memo. */
    get should_request_permission() {
      const {app, locks, sheets} = self.root;
      return (
        self.permission === 'undetermined' &&
        self.has_reminders &&
        app.is_foreground &&
        !locks.is_app_locked &&
        sheets.stack.length === 0
      );
    },
  }))
  .actions(self => {
    const {notifier} = self.services;
    const scheduleReminders = createReminderScheduler(self.services);
    const enqueue = pLimit(1);
    let queuedRefresh = null;

    const getOpenDatabase = () =>
      isAlive(self) && self.root.is_ready ? self.db : null;

    async function applyPlan(db) {
      const timestamp = Date.now();
      const {overdueAlarm} = self.root.settings;
      const permission = await notifier.permission();
      const reminders = await planReminders(db, {timestamp, overdueAlarm});
      await scheduleReminders(
        db,
        permission === 'granted' ? reminders : [],
        timestamp,
      );
      return {permission, hasReminders: reminders.length > 0};
    }

    async function promptIfUndetermined() {
      if ((await notifier.permission()) === 'undetermined') {
        await self.root.locks.runSystemPrompt(notifier.requestPermission);
      }
    }

    async function runRefresh() {
      queuedRefresh = null;
      const db = getOpenDatabase();
      if (!db) {
        return;
      }
      const [outcome] = await Promise.allSettled([applyPlan(db)]);
      // A library switch closes the connection under a running plan.
      if (db === getOpenDatabase()) {
        self.setOutcome(outcome);
      }
    }

    return {
      afterAttach() {
        const {app, library, settings} = self.root;
        addReaction(
          self,
          () => [
            library.revision,
            app.now,
            app.is_foreground,
            settings.overdueAlarm,
          ],
          () => self.refresh(),
        );
        addReaction(
          self,
          () => self.should_request_permission,
          shouldRequest => shouldRequest && self.requestPermission(),
        );
        addDisposer(self, notifier.subscribe(self.setTappedId));
      },

      load() {
        return self.refresh();
      },

      /** Calls that arrive during a run share the single run that follows it. */
      refresh() {
        queuedRefresh ??= enqueue(runRefresh);
        return queuedRefresh;
      },

      setOutcome({status, value}) {
        if (status === 'fulfilled') {
          self.permission = value.permission;
          self.has_reminders = value.hasReminders;
        } else if (!self.has_failed) {
          self.root.toasts.show(
            'Alarms could not be updated. Tuckleaf will keep trying.',
          );
        }
        self.has_failed = status === 'rejected';
      },

      /** Shows the system's prompt, unless the user has already answered it. */
      async requestPermission() {
        await self.root.toasts.reportFailure(promptIfUndetermined());
        await self.refresh();
      },

      setTappedId(id) {
        self.tapped_reminder = id && parseReminderId(id);
      },
    };
  });
