import uniqueId from 'lodash/uniqueId';
import {BaseModel} from './BaseModel';

const CANCELLATION = new Error('BackupTask was cancelled');

/** One cancellable step of an export or import. */
export const BackupTask = BaseModel.named('BackupTask')
  .volatile(() => ({fraction: 0, is_cancelled: false}))
  .actions(self => ({
    /** Resolves to the result of `task(onProgress)`, or undefined if cancelled. */
    async run(task) {
      // A screen that turns off locks the app, which cancels the task.
      const wakeLockTag = uniqueId('backup-task-');
      await self.services.wakeLock.acquire(wakeLockTag);
      try {
        return await task(self.reportProgress);
      } catch (error) {
        if (error !== CANCELLATION) {
          throw error;
        }
      } finally {
        await self.services.wakeLock.release(wakeLockTag);
      }
    },

    reportProgress(fraction) {
      if (self.is_cancelled) {
        throw CANCELLATION;
      }
      // Whole percentages keep a large archive from rendering once per file.
      self.fraction = Math.floor(fraction * 100) / 100;
    },

    cancel() {
      self.is_cancelled = true;
    },
  }));
