import {isAlive} from 'mobx-state-tree';
import {getNote} from '../../src/db/note_records';
import {decodeMessage, encodeMessage} from '../../src/editor/messages';
import {addCleanup} from './cleanup';
import {createNotePage, typeText} from './editor_page';
import {startStoreWithNote} from './locked_store';

/**
 * Connects a new page to `store`, as an editor host does, and returns its editor.
 * `transport` can delay or drop each of the page's messages.
 */
export function connectPage(store, transport = deliver => deliver()) {
  const {page} = store.editor;
  const notePage = createNotePage((type, fields) =>
    transport(
      () => isAlive(page) && page.receiveMessage(encodeMessage(type, fields)),
      fields,
    ),
  );
  page.setHost({
    postMessage: json => notePage.handleMessage(decodeMessage(json)),
    requestFocus() {},
  });
  page.connect();
  addCleanup(() => store.editor.close());
  return notePage.editor;
}

/** Starts a store that has one note and a connected page, with no note open. */
export async function startEditor() {
  const context = await startStoreWithNote();
  const {store, noteId} = context;
  const pageEditor = connectPage(store);
  return {
    ...context,
    editor: store.editor,
    pageEditor,
    typeInPage: text => typeText(pageEditor, text),
    readNote: (id = noteId) => getNote(store.db, id),
  };
}

export async function startEditorOnNote() {
  const context = await startEditor();
  await context.editor.open({noteId: context.noteId});
  return context;
}
