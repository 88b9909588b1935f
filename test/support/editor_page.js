// Runs the editor page in jsdom, which has no layout and no native editing.
import {AllSelection, TextSelection} from '@tiptap/pm/state';
import {NotePage} from '../../src/editor/page/note_page';
import {applyPatch} from '../../src/editor/text_patch';
import {addCleanup} from './cleanup';

export function createNotePage(postMessage) {
  const element = document.body.appendChild(document.createElement('div'));
  const page = new NotePage(element, postMessage);
  addCleanup(() => {
    page.editor.destroy();
    element.remove();
  });
  return page;
}

/** Returns whether a key binding handled `key`. */
export function pressKey({view}, key, modifiers) {
  const event = new KeyboardEvent('keydown', {key, ...modifiers});
  return view.someProp('handleKeyDown', handle => handle(view, event));
}

/** Types as ProseMirror does after reading a change from the DOM. */
export function typeText(editor, text) {
  const {view} = editor;
  for (const character of text) {
    const {from, to} = view.state.selection;
    const createInsertion = () =>
      view.state.tr.insertText(character).setMeta('uiEvent', 'input');
    if (character === '\n') {
      pressKey(editor, 'Enter');
    } else if (
      !view.someProp('handleTextInput', handle =>
        handle(view, from, to, character, createInsertion),
      )
    ) {
      view.dispatch(createInsertion());
    }
  }
}

export function buildPicture(id) {
  return {id, url: `file:///${id}.jpg`, width: 4, height: 3, label: 'Photo'};
}

/** A line that starts with "✓" is a checked item. */
export function buildListHtml(...lines) {
  const items = lines.map(
    line =>
      `<li data-checked="${line.startsWith('✓')}"><p>${line.replace('✓', '')}</p></li>`,
  );
  return `<ul data-type="taskList">${items.join('')}</ul>`;
}

/** The app's side of the bridge: its state comes only from the page's messages. */
class PageDriver {
  notices = [];
  #page = createNotePage((type, fields) => this.#receiveMessage(type, fields));
  editor = this.#page.editor;

  #receiveMessage(type, fields) {
    if (type === 'changeText') {
      this.title = fields.title;
      this.bodyHtml = applyPatch(this.bodyHtml, fields.bodyPatch);
    } else if (type === 'changeState') {
      this.state = fields.state;
    } else if (type === 'copy') {
      this.clipboard = {html: fields.html, text: fields.text};
    } else if (type === 'showNotice') {
      this.notices.push(fields.message);
    }
  }

  get text() {
    return {title: this.title, bodyHtml: this.bodyHtml};
  }

  openNote({title = '', bodyHtml = '', noteType = 'memo'}) {
    Object.assign(this, {title, bodyHtml});
    this.#page.handleMessage({
      type: 'openNote',
      sessionId: 1,
      title,
      bodyHtml,
      noteType,
      pictures: [],
    });
  }

  runCommand(name, argument) {
    this.#page.handleMessage({type: 'runCommand', name, argument});
  }

  /** Returns the text after each run of `name`, until it is disabled. */
  repeatCommand(name) {
    const texts = [];
    while (!this.state.disabledCommands.includes(name)) {
      this.runCommand(name);
      texts.push(this.text);
    }
    return texts;
  }

  typeText(text) {
    typeText(this.editor, text);
  }

  pressKey(key, modifiers) {
    pressKey(this.editor, key, modifiers);
  }

  selectRange(from, to = from) {
    const {doc, tr} = this.editor.state;
    this.editor.view.dispatch(
      tr.setSelection(
        TextSelection.between(doc.resolve(from), doc.resolve(to)),
      ),
    );
  }

  /** Selects the title too, as a phone's Select All does. */
  selectDocument() {
    const {doc, tr} = this.editor.state;
    this.editor.view.dispatch(tr.setSelection(new AllSelection(doc)));
  }

  findPosition(text) {
    const positions = [];
    this.editor.state.doc.descendants((node, position) => {
      if (node.text?.includes(text)) {
        positions.push(position + node.text.indexOf(text));
      }
    });
    return positions[0];
  }

  /** Selects from the start of `firstText` to the end of `lastText`. */
  selectText(firstText, lastText = firstText) {
    this.selectRange(
      this.findPosition(firstText),
      this.findPosition(lastText) + lastText.length,
    );
  }
}

export function openInPage(note = {}) {
  const driver = new PageDriver();
  driver.openNote(note);
  return driver;
}
