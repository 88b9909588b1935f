/** @jest-environment ./test/support/page_environment.js */
import {renameSync} from 'node:fs';
import {when} from 'mobx';
import {createTemporaryDirectory} from '../../support/cleanup';
import {typeText} from '../../support/editor_page';
import {
  connectPage,
  startEditor,
  startEditorOnNote,
} from '../../support/editor_store';
import {failAllWrites} from '../../support/faults';
import {PASSCODE} from '../../support/locked_store';
import {buildAttachment} from '../../support/records';
import {createTestServices} from '../../support/services';
import {createTestFolder} from '../../support/test_database';
import {startStore, stopStore} from '../../support/test_store';

const PHOTO = buildAttachment('photo');

async function startEditorOnDraft() {
  const context = await startEditor();
  await context.editor.open({
    noteId: 'draft',
    draft: {folderId: context.folderId},
  });
  return {...context, readDraft: () => context.readNote('draft')};
}

describe('saving', () => {
  test('text is stored after a pause', async () => {
    const {editor, typeInPage, readNote} = await startEditorOnNote();
    typeInPage('Pay rent');
    await when(() => !editor.session.has_unsaved_changes);
    expect((await readNote()).bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('text that is typed during a save is stored too', async () => {
    const {editor, typeInPage, readNote} = await startEditorOnNote();
    typeInPage('Pay');
    const firstSave = editor.session.storeChanges();
    typeInPage(' rent');
    await firstSave;
    await editor.close();
    expect((await readNote()).bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('opening and closing a note changes nothing', async () => {
    const {editor, readNote} = await startEditorOnNote();
    const storedNote = await readNote();
    await editor.close();
    expect(await readNote()).toEqual(storedNote);
  });

  test('a failed save is retried after the note has closed', async () => {
    const {store, editor, typeInPage, readNote} = await startEditorOnNote();
    const restoreWrites = failAllWrites(store.db);
    typeInPage('Pay rent');
    await editor.close();
    restoreWrites();
    await when(() => editor.unsaved_sessions.length === 0);
    expect((await readNote()).bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('reopening a note shows the text that failed to save', async () => {
    const {store, editor, noteId, pageEditor, typeInPage} =
      await startEditorOnNote();
    failAllWrites(store.db);
    typeInPage('Pay rent');
    await editor.close();
    await editor.open({noteId});
    expect(pageEditor.getText()).toContain('Pay rent');
  });

  test('a lost message does not corrupt the text', async () => {
    const {store, editor} = await startEditorOnNote();
    typeText(
      connectPage(store, (deliver, {revision}) => revision !== 2 && deliver()),
      'Pay rent',
    );
    expect(editor.session.text.bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('a flush waits for the edits that are still crossing the bridge', async () => {
    const {store, editor} = await startEditorOnNote();
    const pageEditor = connectPage(store, deliver => setTimeout(deliver, 50));
    typeText(pageEditor, 'Pay rent');
    await editor.page.flush();
    expect(editor.session.text.bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('a late change of one note is not applied to the next', async () => {
    const {editor, folderId} = await startEditorOnNote();
    const sessionId = editor.page.session_id;
    await editor.open({noteId: 'draft', draft: {folderId}});
    const bodyPatch = {prefixLength: 0, suffixLength: 0, text: '<p>late</p>'};
    editor.page.receiveMessage(
      JSON.stringify({
        type: 'changeText',
        sessionId,
        revision: 1,
        title: 'Late',
        bodyPatch,
      }),
    );
    expect(editor.session.text).toEqual({title: '', bodyHtml: ''});
  });

  test('a restarted page gets the text, and a photo taken meanwhile', async () => {
    const {store, editor, typeInPage, readNote} = await startEditorOnNote();
    typeInPage('Receipt');
    editor.page.disconnect();
    editor.commands.addPictures([PHOTO]);
    connectPage(store);
    await editor.close();
    expect(await readNote()).toMatchObject({
      bodyHtml: '<p>Receipt</p><img data-attachment-id="photo"><p></p>',
      attachments: [PHOTO],
    });
  });
});

describe('a new note', () => {
  test('is dropped if it has only blank lines and a style', async () => {
    const {editor, typeInPage, readDraft} = await startEditorOnDraft();
    typeInPage(' \n\n');
    editor.session.changeFields({themeId: 'journal'});
    await editor.close();
    expect(await readDraft()).toBeNull();
  });

  test('is dropped if its stored text is undone', async () => {
    const {editor, typeInPage, readDraft} = await startEditorOnDraft();
    typeInPage('oops');
    await editor.session.save();
    editor.page.runCommand('undo');
    await editor.close();
    expect(await readDraft()).toBeNull();
  });

  test('gets its photo back from Redo after it was dropped', async () => {
    const {editor, readDraft} = await startEditorOnDraft();
    editor.commands.addPictures([PHOTO]);
    for (const command of ['undo', 'redo']) {
      await editor.session.save();
      editor.page.runCommand(command);
    }
    await editor.close();
    expect((await readDraft()).attachments).toMatchObject([PHOTO]);
  });

  test('is kept if it has only a mood', async () => {
    const {editor, readDraft} = await startEditorOnDraft();
    const diary = {date: '2027-01-01', mood: 'good', weather: null};
    editor.session.changeFields({diary});
    await editor.close();
    expect((await readDraft()).diary).toEqual(diary);
  });
});

describe('a lock', () => {
  async function typeAndLock() {
    const context = await startEditor();
    const {store, editor, locks, folderId} = context;
    await locks.setPasscode(folderId, PASSCODE);
    await locks.unlockScope(folderId, PASSCODE);
    await editor.open({noteId: 'draft', draft: {folderId}});
    context.typeInPage('last words');
    store.app.setForeground(false);
    await when(() => editor.unsaved_sessions.length === 0);
    store.app.setForeground(true);
    return context;
  }

  test('empties the store and the page', async () => {
    const {editor, pageEditor} = await typeAndLock();
    expect(editor.session).toBeNull();
    expect(pageEditor.state.doc.textContent).toBe('');
  });

  test('keeps the last words, and the unlock returns to them', async () => {
    const {editor, locks, folderId} = await typeAndLock();
    await locks.unlockScope(folderId, PASSCODE);
    await when(() => editor.session !== null);
    expect(editor.session.text.bodyHtml).toBe('<p>last words</p>');
  });

  test('lets a note reveal only its folder', async () => {
    const {editor, locks, folderId, noteId} = await startEditor();
    await locks.setPasscode(folderId, PASSCODE);
    await editor.open({noteId});
    expect([editor.session, editor.folder_id, editor.is_missing]).toEqual([
      null,
      folderId,
      false,
    ]);
  });
});

describe('an edit that is still crossing the bridge', () => {
  /** Types into the open note, and holds the page's messages back. */
  async function typeUndelivered({store, editor, noteId}, text) {
    const deliveries = [];
    await editor.open({noteId});
    typeText(
      connectPage(store, deliver => deliveries.push(deliver)),
      text,
    );
    return async function deliverMessages() {
      deliveries.forEach(deliver => deliver());
      await when(() => editor.unsaved_sessions.length === 0);
    };
  }

  test('is stored after its folder locks', async () => {
    const context = await startEditor();
    const {locks, folderId, readNote} = context;
    await locks.setPasscode(folderId, PASSCODE);
    await locks.unlockScope(folderId, PASSCODE);
    const deliverMessages = await typeUndelivered(context, 'Pay rent');
    await locks.endSession();
    await deliverMessages();
    await locks.unlockScope(folderId, PASSCODE);
    expect((await readNote()).bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('is stored after a notification opens another note', async () => {
    const context = await startEditor();
    const {editor, folderId, readNote} = context;
    const deliverMessages = await typeUndelivered(context, 'Pay rent');
    await editor.open({noteId: 'draft', draft: {folderId}});
    await deliverMessages();
    expect((await readNote()).bodyHtml).toBe('<p>Pay rent</p>');
  });

  test('is no longer awaited once the page is unmounted', async () => {
    const context = await startEditor();
    const {editor} = context;
    await typeUndelivered(context, 'Pay rent');
    await editor.close();
    editor.page.setHost(null);
    expect(editor.page.closing).toBeNull();
  });

  test('does not change a note that the page has loaded again', async () => {
    const context = await startEditor();
    const {editor, noteId, readNote} = context;
    const deliverMessages = await typeUndelivered(context, 'Pay rent');
    await editor.open({noteId});
    await deliverMessages();
    expect(await readNote()).toMatchObject(editor.session.text);
  });
});

test('a trashed note is reported as missing', async () => {
  const {store, editor, folderId, noteId} = await startEditor();
  await store.notes.trashNotes([{id: noteId, folderId}]);
  await editor.open({noteId});
  expect(editor.is_missing).toBe(true);
});

test('a photo is loaded from the data directory after that has moved', async () => {
  const oldDirectory = createTemporaryDirectory();
  const newDirectory = createTemporaryDirectory();
  const oldStore = await startStore(createTestServices(oldDirectory));
  const noteId = await oldStore.notes.createNote({
    folderId: await createTestFolder(oldStore.db),
    bodyHtml: '<img data-attachment-id="photo">',
    attachments: [PHOTO],
  });
  await stopStore(oldStore);
  renameSync(oldDirectory, newDirectory);

  const store = await startStore(createTestServices(newDirectory));
  const {view} = connectPage(store);
  await store.editor.open({noteId});
  expect(view.dom.querySelector('figure img').src).toContain(newDirectory);
});
