import {getUserMessage} from '../rules/user_error';
import {BaseModel} from './models/BaseModel';

const TOAST_DURATION_MS = 6000;

export const ToastStore = BaseModel.named('ToastStore')
  .volatile(() => ({current: null, dismiss_timer: null}))
  .actions(self => ({
    beforeDestroy() {
      self.dismiss();
    },

    /** `action` is an optional `{label, onPress}` button. */
    show(message, action) {
      self.dismiss();
      self.current = {message, action};
      self.dismiss_timer = setTimeout(self.dismiss, TOAST_DURATION_MS);
    },

    showUndo(message, undo) {
      self.show(message, {
        label: 'Undo',
        onPress: () => self.reportFailure(undo()),
      });
    },

    showError(error) {
      self.show(getUserMessage(error));
    },

    dismiss() {
      clearTimeout(self.dismiss_timer);
      self.current = null;
    },

    /** Shows the error if `promise` rejects. Resolves to true on success. */
    async reportFailure(promise) {
      try {
        await promise;
        return true;
      } catch (error) {
        self.showError(error);
        return false;
      }
    },
  }));
