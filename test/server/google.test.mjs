import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {normalizeExport} from '../../server/src/cloud/google/normalize_export.js';
import {buildNote, createConnectedUser} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();

describe('Google Docs', () => {
  after(server.stop);

  test('a brief rate limit is retried within the run', async () => {
    const user = await createConnectedUser(server, 'google');
    await user.remote.setFault({
      kind: 'rate_limit',
      title: 'Trip',
      requestCount: 1,
    });
    await user.syncNote(buildNote());
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
  });

  test('all documents go into one folder', async () => {
    const user = await createConnectedUser(server, 'google');
    await user.syncNotes([buildNote(), buildNote()]);
    await user.syncNote(buildNote());
    const parentIds = (await user.remote.listDocuments()).map(
      ({parents}) => parents[0],
    );
    assert.deepEqual(parentIds, Array(3).fill(parentIds[0]));
  });

  test('an edit is detected in a document too large to export as HTML', async () => {
    const user = await createConnectedUser(server, 'google');
    const image = `<img src="data:image/png;base64,${'A'.repeat(11 * 2 ** 20)}">`;
    const note = buildNote({html: `<p>first</p>${image}`});
    const {remoteId} = await user.syncNote(note);
    await user.remote.editDocument(remoteId, {
      content: `<p>remote</p>${image}`,
    });
    await user.syncNote({...note, html: '<p>second</p>'});
    assert.deepEqual((await user.listRemoteTexts())[1], [
      'Trip (conflict)',
      'remote',
    ]);
  });

  test('exports that differ only in generated values are equal', () => {
    const buildExport = nonce =>
      `<html><head><style>.${nonce}{}</style></head><body><p id="${nonce}" class="${nonce}">` +
      `<a href="https://www.google.com/url?q=https://example.com&amp;ust=${nonce}">link</a>` +
      `<img src="https://images.example.com/${nonce}"></p></body></html>`;
    assert.equal(
      normalizeExport(buildExport('a')),
      normalizeExport(buildExport('b')),
    );
  });

  test('exports that differ in formatting, structure or links are unequal', () => {
    const exports = [
      '<p>ab</p>',
      '<p style="font-weight:700">ab</p>',
      '<p>a</p><p>b</p>',
      '<p><a href="https://www.google.com/url?q=https://a.example">ab</a></p>',
      '<p><a href="https://www.google.com/url?q=https://b.example">ab</a></p>',
    ];
    assert.equal(new Set(exports.map(normalizeExport)).size, exports.length);
  });
});
