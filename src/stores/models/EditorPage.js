import noop from 'lodash/noop';
import {when} from 'mobx';
import {
  decodeMessage,
  encodeMessage,
  INITIAL_PAGE_STATE,
} from '../../editor/messages';
import {applyPatch, isFullReplacement} from '../../editor/text_patch';
import {getAttachmentLabel} from '../../rules/attachments';
import {getFontFaces} from '../../theme/fonts';
import {BaseModel} from './BaseModel';

const FLUSH_TIMEOUT_MS = 2000;

function applyTextChange(session, {title, bodyPatch}) {
  const bodyHtml = applyPatch(session.text.bodyHtml, bodyPatch);
  session.changeText({title, bodyHtml});
}

/** The app's end of the connection to the editor page. */
export const EditorPage = BaseModel.named('EditorPage')
  .volatile(() => ({
    host: null,
    is_ready: false,
    is_flushing: false,
    session_id: 0,
    revision: 0,
    // `{session, sessionId, revision}` of a closed note, until the page has
    // reported its last edit.
    closing: null,
    state: INITIAL_PAGE_STATE,
    // The latest `{name, argument}` request for one of the editor's native views.
    request: null,
    queued_commands: [],
    sent_font_ids: [],
  }))
  .views(self => ({
    get session() {
      return self.root.editor.session;
    },
    isActive: command => self.state.activeCommands.includes(command),
    isDisabled: command => self.state.disabledCommands.includes(command),
    getPicture: attachment => ({
      id: attachment.id,
      url: self.root.library.getFileUrl(attachment.fileUri),
      width: attachment.width,
      height: attachment.height,
      label: getAttachmentLabel(attachment),
    }),
  }))
  .actions(self => {
    function post(type, fields) {
      if (self.is_ready) {
        self.host.postMessage(encodeMessage(type, fields));
      }
    }

    const handlers = {
      changeText({revision, title, bodyPatch}) {
        if (revision !== self.revision + 1 && !isFullReplacement(bodyPatch)) {
          post('resendText');
          return;
        }
        self.revision = revision;
        applyTextChange(self.session, {title, bodyPatch});
      },
      finishFlush() {
        self.is_flushing = false;
      },
      changeState({state}) {
        self.state = state;
      },
      request: request => self.addRequest(request),
      copy: ({html, text}) =>
        self.root.toasts.reportFailure(
          self.services.clipboard.write({html, text}),
        ),
      showNotice: ({message}) => self.root.toasts.show(message),
    };

    function handleClosingMessage(type, {revision, ...change}) {
      const {closing} = self;
      if (type === 'finishFlush') {
        self.closing = null;
      } else if (type === 'changeText' && revision === closing.revision + 1) {
        self.closing = {...closing, revision};
        applyTextChange(closing.session, change);
        self.root.editor.saveClosedSession(closing.session);
      }
    }

    return {
      setHost(host) {
        self.host = host;
        self.disconnect();
      },

      connect() {
        const commands = self.queued_commands;
        self.is_ready = true;
        self.showSession();
        commands.forEach(({name, argument}) => self.runCommand(name, argument));
      },

      disconnect() {
        self.is_ready = false;
        self.closing = null;
        self.state = INITIAL_PAGE_STATE;
        self.sent_font_ids = [];
      },

      receiveMessage(json) {
        const {type, sessionId, ...fields} = decodeMessage(json);
        if (sessionId === self.session_id) {
          handlers[type](fields);
        } else if (sessionId === self.closing?.sessionId) {
          handleClosingMessage(type, fields);
        }
      },

      /** Empties the page. Edits that are still in transit go to `session`. */
      closeSession(session) {
        if (self.is_ready) {
          self.closing = {
            session,
            sessionId: self.session_id,
            revision: self.revision,
          };
          post('flush');
        }
        self.showSession();
      },

      /** Loads the open note into the page, or empties the page if there is none. */
      showSession() {
        self.session_id += 1;
        self.revision = 0;
        self.state = INITIAL_PAGE_STATE;
        self.queued_commands = [];
        if (!self.session) {
          post('closeNote');
          return;
        }
        const {note, text} = self.session;
        // The page's next patches are relative to `text`.
        if (self.closing?.session.note.id === note.id) {
          self.closing = null;
        }
        post('openNote', {
          ...text,
          sessionId: self.session_id,
          noteType: note.type,
          pictures: note.attachments.map(self.getPicture),
        });
      },

      /** Queues the command while the page loads, as it may after the camera. */
      runCommand(name, argument) {
        if (!self.is_ready) {
          self.queued_commands = [...self.queued_commands, {name, argument}];
          return;
        }
        if (name === 'focus') {
          self.host.requestFocus();
        }
        post('runCommand', {name, argument});
      },

      /** Resolves once the page has reported every edit, or after the timeout. */
      flush() {
        self.is_flushing = self.is_ready && self.session !== null;
        post('flush');
        return when(() => !self.is_flushing, {timeout: FLUSH_TIMEOUT_MS}).catch(
          noop,
        );
      },

      addRequest(request) {
        self.request = request;
      },

      setAppearance: css => post('setAppearance', {css}),

      async sendFont(fontId) {
        if (self.sent_font_ids.includes(fontId)) {
          return;
        }
        self.sent_font_ids = [...self.sent_font_ids, fontId];
        // One at a time, so that the regular face does not wait for the others.
        for (const {fileName, ...faceStyle} of getFontFaces(fontId)) {
          const base64 = await self.services.fonts.readFontFile(fileName);
          post('addFontFace', {family: fontId, base64, ...faceStyle});
        }
      },
    };
  });
