import {flow, getParent} from 'mobx-state-tree';
import {createNotes} from '../../db/note_inserts';
import {splitItemLines, splitLines} from '../../rules/html/text_to_html';
import {addReaction} from '../add_reaction';
import {CaptureDraft} from './CaptureDraft';

/** The add row of the To-do view. A line break stores the lines before it. */
export const TodoEntry = CaptureDraft.named('TodoEntry')
  .volatile(() => ({
    submitted_text: '',
    // Text that failed to save is shown only in the folder that it was typed in.
    unsaved_texts_by_folder: {},
  }))
  .actions(self => ({
    afterAttach() {
      addReaction(self, () => self.root.app.is_foreground, self.submit);
      addReaction(self, () => self.root.library.id, self.discardDrafts);
    },

    discardDrafts() {
      self.clearText();
      self.unsaved_texts_by_folder = {};
    },

    switchFolder(previousFolderId, folderId) {
      self.unsaved_texts_by_folder[previousFolderId] = self.text;
      self.text = self.unsaved_texts_by_folder[folderId] ?? '';
      self.submitted_text = '';
    },

    restoreLines(folderId, lines) {
      const appendLines = text => [text, ...lines].filter(Boolean).join('\n');
      const texts = self.unsaved_texts_by_folder;
      if (folderId === getParent(self).folder_id) {
        self.submitted_text = '';
        self.text = appendLines(self.text);
      } else {
        texts[folderId] = appendLines(texts[folderId]);
      }
    },

    setText(nativeText) {
      // When typing outruns JavaScript, the native field is not cleared in time
      // and reports the submitted text again in front of the new characters.
      const isStale =
        nativeText.length > self.submitted_text.length &&
        nativeText.startsWith(self.submitted_text);
      if (!isStale) {
        self.submitted_text = '';
      }
      const text = nativeText.slice(self.submitted_text.length);
      if (!self.checkSize(text)) {
        return;
      }
      // Enter with the caret inside the text stores it as one to-do.
      const isEnterKey = text.replace('\n', '') === self.text;
      if (!isEnterKey) {
        self.text = text;
      }
      if (splitLines(text).length > 1) {
        self.submitted_text = nativeText;
        self.submit();
      }
    },

    submit: flow(function* () {
      const folderNotes = getParent(self);
      const folderId = folderNotes.folder_id;
      const lines = splitItemLines(self.text);
      const todos = lines.map(line => self.buildFields(line));
      self.clearText();
      if (todos.length === 0) {
        return;
      }
      try {
        const noteIds = yield createNotes(self.db, folderId, todos);
        yield folderNotes.revealNote(noteIds.at(-1));
      } catch (error) {
        self.restoreLines(folderId, lines);
        self.root.toasts.showError(error);
      }
    }),
  }));
