/** @jest-environment ./test/support/page_environment.js */
import {getVersion, listVersions} from '../../../../src/db/note_versions';
import {startEditorOnNote} from '../../../support/editor_store';
import {PASSCODE} from '../../../support/locked_store';

async function listVersionBodies(editor) {
  const versions = await editor.commands.listVersions();
  return versions.map(version => version.excerptHtml);
}

/** Types each of `texts` in a visit of its own, and reopens the note. */
async function editInVisits(texts) {
  const context = await startEditorOnNote();
  const {editor, noteId, typeInPage} = context;
  for (const text of texts) {
    typeInPage(text);
    await editor.close();
    await editor.open({noteId});
  }
  return context;
}

describe('earlier versions', () => {
  test('each editing visit keeps the text from before it', async () => {
    const {editor} = await editInVisits(['a', '', 'b']);
    expect(await listVersionBodies(editor)).toEqual(['<p>a</p>', '']);
  });

  test('several saves in one visit keep one version', async () => {
    const {editor, typeInPage} = await startEditorOnNote();
    typeInPage('a');
    await editor.session.save();
    typeInPage('b');
    expect(await listVersionBodies(editor)).toEqual(['']);
  });

  test('only the last 30 are kept', async () => {
    const {editor} = await editInVisits(Array(32).fill('a'));
    const bodies = await listVersionBodies(editor);
    expect(bodies).toHaveLength(30);
    expect(bodies.at(-1)).toBe('<p>aa</p>');
  });

  test('restoring one keeps the text that it replaces', async () => {
    const {editor, typeInPage} = await editInVisits(['a']);
    typeInPage('b');
    editor.commands.restoreVersion({title: 'Old', bodyHtml: '<p>old</p>'});
    expect(await listVersionBodies(editor)).toContain('<p>ab</p>');
  });

  test('a locked note has none', async () => {
    const {store, editor, locks, folderId, noteId} = await editInVisits(['a']);
    const [{id: versionId}] = await editor.commands.listVersions();
    await locks.setPasscode(folderId, PASSCODE);
    expect(await listVersions(store.db, noteId)).toEqual([]);
    expect(await getVersion(store.db, versionId)).toBeNull();
  });
});

test('checking off a repeating to-do carries unsaved text to the next one', async () => {
  const {editor, typeInPage, readNote} = await startEditorOnNote();
  editor.session.changeFields({dueAt: '2027-01-11', repeat: 'weekly'});
  typeInPage('report');
  await editor.commands.setDone(true);
  expect(await readNote(editor.session.note.nextNoteId)).toMatchObject({
    dueAt: '2027-01-18',
    bodyHtml: '<p>report</p>',
  });
});

test('Paste as plain text ignores the HTML on the clipboard', async () => {
  const {store, editor} = await startEditorOnNote();
  await store.services.clipboard.write({html: '<h1>word</h1>', text: 'word'});
  await editor.commands.paste({isPlainText: true});
  expect(editor.session.text.bodyHtml).toBe('<p>word</p>');
});

test('only web, mail and phone links open', async () => {
  const {store, editor} = await startEditorOnNote();
  const allowedUrls = [
    'https://example.com',
    'mailto:a@example.com',
    'tel:112',
  ];
  for (const url of [
    ...allowedUrls,
    'file:///notes.db',
    'tuckleaf://memo',
    'sms:112',
  ]) {
    editor.commands.openUrl(url);
  }
  expect(store.services.links.openedUrls).toEqual(allowedUrls);
});
