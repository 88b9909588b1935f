import {getVersion, listVersions} from '../../db/note_versions';
import {BODY_TOO_LARGE_MESSAGE, isBodyTooLarge} from '../../rules/body_size';
import {parseBody} from '../../rules/html/parse_body';
import {convertTextToHtml} from '../../rules/html/text_to_html';
import {isAllowedUrl} from '../../rules/link_urls';
import {UserError} from '../../rules/user_error';
import {BaseModel} from './BaseModel';

/** What the Note screen's controls do to the open note. */
export const EditorCommands = BaseModel.named('EditorCommands')
  .views(self => ({
    get page() {
      return self.root.editor.page;
    },
    get session() {
      return self.root.editor.session;
    },
    getPlainText() {
      const {title, bodyHtml} = self.session.text;
      return [title, parseBody(bodyHtml).plainText].filter(Boolean).join('\n');
    },
  }))
  .actions(self => {
    const reportFailure = promise => self.root.toasts.reportFailure(promise);

    async function pasteClipboard(isPlainText) {
      const {html, text} = await self.services.clipboard.read();
      // Text over MAX_BODY_BYTES is rejected before it is sent to the page.
      if (isBodyTooLarge(text)) {
        throw new UserError(BODY_TOO_LARGE_MESSAGE);
      }
      self.runAtCaret('paste', {html: isPlainText ? null : html, text});
    }

    return {
      runAtCaret(name, argument) {
        self.page.runCommand('focus');
        self.page.runCommand(name, argument);
      },

      paste: ({isPlainText}) => reportFailure(pasteClipboard(isPlainText)),

      async copyAll() {
        const {title, bodyHtml} = self.session.text;
        const content = {
          html: convertTextToHtml(title) + bodyHtml,
          text: self.getPlainText(),
        };
        if (await reportFailure(self.services.clipboard.write(content))) {
          self.root.toasts.show('Copied');
        }
      },

      openUrl(url) {
        if (isAllowedUrl(url)) {
          self.root.locks
            .runSystemPrompt(() => self.services.links.openUrl(url))
            .catch(() =>
              self.root.toasts.show('No app on this phone can open that link.'),
            );
        }
      },

      /** With `replacedId`, the one attachment replaces that picture. */
      addPictures(attachments, replacedId) {
        const pictures = attachments.map(self.page.getPicture);
        self.session.addAttachments(attachments);
        if (replacedId) {
          self.page.runCommand('replacePicture', {
            attachmentId: replacedId,
            picture: pictures[0],
          });
        } else {
          self.page.runCommand('insertPictures', pictures);
        }
      },

      setReadOnly(readOnly) {
        self.page.runCommand('blur');
        self.session.changeFields({readOnly});
      },

      /** Saves now. Resolves to false, with a message, if there is no stored note. */
      async ensureStored() {
        const {root, session} = self;
        if (!(await session.save())) {
          root.toasts.showError(session.save_error);
          return false;
        }
        if (!session.is_stored) {
          root.toasts.show('This note is empty. Write something first.');
        }
        return session.is_stored;
      },

      async setDone(done) {
        const {root, session} = self;
        if (await self.ensureStored()) {
          await root.notes.setDone(session.note, done);
          await reportFailure(session.reloadNote());
        }
      },

      /** Resolves to whether the note is gone. A blank draft was never stored. */
      async trashNote() {
        const {root, session} = self;
        await session.save();
        return !session.is_stored || root.notes.trashNotes([session.note]);
      },

      async listVersions() {
        const {db, session} = self;
        await session.save();
        return listVersions(db, session.note.id);
      },

      getVersion: versionId => getVersion(self.db, versionId),

      /** The text that it replaces becomes an earlier version in turn. */
      restoreVersion({title, bodyHtml}) {
        self.session.addSnapshot();
        self.page.runCommand('restoreVersion', {title, bodyHtml});
      },
    };
  });
