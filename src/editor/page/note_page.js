import {GapCursor} from '@tiptap/pm/gapcursor';
import {EditorState, Selection} from '@tiptap/pm/state';
import {createPatch} from '../text_patch';
import {addFontFace, setAppearance} from './appearance';
import {runCommand} from './commands';
import {createEditor} from './create_editor';
import {getPageState} from './page_state';
import {addPictureSources} from './schema/picture';
import {revealSelection} from './scrolling';
import {parseNote, serializeNote} from './serialization';

const NO_NOTE = {
  sessionId: null,
  noteType: 'memo',
  title: '',
  bodyHtml: '',
  pictures: [],
};

function getEndSelection(doc) {
  const {type} = doc.lastChild;
  return type.isLeaf || type.name === 'table'
    ? new GapCursor(doc.resolve(doc.content.size))
    : Selection.atEnd(doc);
}

/** Connects one Tiptap editor to the app. It edits one note at a time. */
export class NotePage {
  #postMessage;
  #sessionId = null;
  #revision = 0;
  #sentBodyHtml = '';
  #sentStateJson = '';

  constructor(element, postMessage) {
    this.#postMessage = postMessage;
    this.editor = createEditor(element)
      .on('update', () => this.#sendText(this.#sentBodyHtml))
      .on('transaction', () => this.#sendState())
      .on('appMessage', (type, fields) => this.#send(type, fields));
    window.addEventListener('resize', () => this.#handleResize());
    // This also runs the code that opens a note once before it is needed.
    this.#openNote(NO_NOTE);
  }

  handleMessage({type, ...fields}) {
    const handlers = {
      addFontFace,
      setAppearance,
      openNote: note => this.#openNote(note),
      closeNote: () => this.#openNote(NO_NOTE),
      flush: () => this.#send('finishFlush'),
      resendText: () => this.#sendText(''),
      runCommand: ({name, argument}) => runCommand(this.editor, name, argument),
    };
    handlers[type](fields);
  }

  #send(type, fields) {
    if (this.#sessionId !== null) {
      this.#postMessage(type, {sessionId: this.#sessionId, ...fields});
    }
  }

  #openNote(note) {
    const {schema, state, storage, view} = this.editor;
    view.dom.blur();
    this.#sessionId = note.sessionId;
    this.#revision = 0;
    this.#sentBodyHtml = note.bodyHtml;
    this.#sentStateJson = '';
    storage.doc.noteType = note.noteType;
    storage.picture.sources.clear();
    addPictureSources(this.editor, note.pictures);

    // A new state has an empty undo history.
    const doc = parseNote(this.editor, note);
    const selection = getEndSelection(doc);
    view.updateState(
      EditorState.create({schema, doc, selection, plugins: state.plugins}),
    );
    document.documentElement.scrollTop = 0;
    this.#sendState();
  }

  #sendText(baseBodyHtml) {
    const {title, bodyHtml} = serializeNote(this.editor);
    this.#revision += 1;
    this.#sentBodyHtml = bodyHtml;
    this.#send('changeText', {
      revision: this.#revision,
      title,
      bodyPatch: createPatch(baseBodyHtml, bodyHtml),
    });
  }

  #sendState() {
    const state = getPageState(this.editor);
    const stateJson = JSON.stringify(state);
    if (stateJson !== this.#sentStateJson) {
      this.#sentStateJson = stateJson;
      this.#send('changeState', {state});
    }
  }

  /** The keyboard, a toolbar panel and a rotation all resize the page. */
  #handleResize() {
    if (this.editor.view.hasFocus()) {
      revealSelection(this.editor.view);
    }
  }
}
