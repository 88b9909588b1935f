import {BODY_TOO_LARGE_MESSAGE, isBodyTooLarge} from '../../rules/body_size';
import {
  buildMemoFields,
  buildTodoFields,
  getTitleLine,
} from '../../rules/capture';
import {findChips} from '../../rules/capture_chips';
import {BaseModel} from './BaseModel';

/** The text of a capture field, and the chips that are parsed from it. */
export const CaptureDraft = BaseModel.named('CaptureDraft')
  .volatile(() => ({text: '', is_todo: true, ignored_keys: []}))
  .views(self => ({
    get chips() {
      return self.is_todo
        ? findChips(
            getTitleLine(self.text),
            self.root.app.now,
            self.ignored_keys,
          )
        : [];
    },
    buildFields(text, isTodo = self.is_todo) {
      return isTodo
        ? buildTodoFields(text, self.root.app.now, self.ignored_keys)
        : buildMemoFields(text);
    },
  }))
  .actions(self => ({
    /** Returns false, with a message, if `text` cannot be stored as one note. */
    checkSize(text, isTodo) {
      const isTooLarge =
        isBodyTooLarge(text) ||
        isBodyTooLarge(self.buildFields(text, isTodo).bodyHtml);
      if (isTooLarge) {
        self.root.toasts.show(BODY_TOO_LARGE_MESSAGE);
      }
      return !isTooLarge;
    },
    ignoreChip(chip) {
      self.ignored_keys = [
        ...self.ignored_keys,
        ...chip.phrases.map(({key}) => key),
      ];
    },
    clearText() {
      self.text = '';
      self.ignored_keys = [];
    },
  }));
