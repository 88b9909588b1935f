import {BODY_TOO_LARGE_MESSAGE, isBodyTooLarge} from '../../rules/body_size';
import {
  buildMemoFields,
  buildTodoFields,
  getTitleLine,
} from '../../rules/capture';
import {findChips, findTagPrefix} from '../../rules/capture_chips';
import {BaseModel} from './BaseModel';

/**
 * The text of a capture field, and the chips that are parsed from it. A derived
 * model defines `setText(text)`.
 */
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
    /** The start of the tag that is being typed at the end of the title, or null. */
    get tag_prefix() {
      const isTypingTitle =
        self.is_todo && self.text === getTitleLine(self.text);
      return isTypingTitle ? findTagPrefix(self.text) : null;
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
    completeTag(tag) {
      const prefixStart = self.text.length - self.tag_prefix.length;
      self.setText(`${self.text.slice(0, prefixStart)}${tag} `);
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
