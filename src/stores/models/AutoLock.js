import {getParent} from 'mobx-state-tree';
import {countDownWaits} from '../../db/passcode_attempts';
import {addReaction} from '../add_reaction';
import {BaseModel} from './BaseModel';

const PROMPT_TIMEOUT_MS = 2 * 60 * 1000;

/**
 * Timers pause in the background, the monotonic clock pauses while the phone
 * sleeps, and the wall clock can be set, so either clock can expire a prompt.
 */
function hasExpired({wallStart, monotonicStart}) {
  return (
    Math.abs(Date.now() - wallStart) > PROMPT_TIMEOUT_MS ||
    performance.now() - monotonicStart > PROMPT_TIMEOUT_MS
  );
}

/** Ends the lock session when the user leaves, and covers the app switcher. */
export const AutoLock = BaseModel.named('AutoLock')
  .volatile(() => ({is_covered: false}))
  .views(self => ({
    get needs_cover() {
      const locks = getParent(self);
      return (
        locks.has_app_passcode ||
        locks.unlocked_folders.length > 0 ||
        locks.is_memo_protected
      );
    },
  }))
  .actions(self => {
    const openPrompts = new Set();
    // The prompt that the current background period is attributed to. It
    // is kept after it settles: Android delivers a result before it resumes.
    let backgroundPrompt = null;

    const endSession = () => getParent(self).endSession();

    function handleBackground() {
      if (self.services.appVisibility.isPromptBackground()) {
        backgroundPrompt = [...openPrompts].find(prompt => !hasExpired(prompt));
      }
      if (!backgroundPrompt) {
        endSession();
      }
      if (self.db) {
        self.root.toasts.reportFailure(countDownWaits(self.db));
      }
    }

    function handleForeground() {
      if (backgroundPrompt && hasExpired(backgroundPrompt)) {
        endSession();
      }
      backgroundPrompt = null;
      self.updateCover();
    }

    return {
      afterAttach() {
        addReaction(
          self,
          () => self.root.app.is_foreground,
          isForeground =>
            isForeground ? handleForeground() : handleBackground(),
        );
        addReaction(self, () => self.needs_cover, self.updateCover);
      },

      beforeDestroy() {
        openPrompts.forEach(prompt => clearTimeout(prompt.timer));
      },

      /** The system takes its snapshot after the lock, so the cover outlasts it. */
      updateCover() {
        const {app, toasts} = self.root;
        const isCovered =
          self.needs_cover || (self.is_covered && !app.is_foreground);
        if (isCovered !== self.is_covered) {
          self.is_covered = isCovered;
          toasts.reportFailure(
            self.services.appVisibility.setAppSwitcherCovered(isCovered),
          );
        }
      },

      async runSystemPrompt(task) {
        const prompt = {
          wallStart: Date.now(),
          monotonicStart: performance.now(),
          timer: setTimeout(endSession, PROMPT_TIMEOUT_MS),
        };
        openPrompts.add(prompt);
        try {
          return await task();
        } finally {
          clearTimeout(prompt.timer);
          openPrompts.delete(prompt);
          if (hasExpired(prompt)) {
            endSession();
          }
        }
      },
    };
  });
