import JSZip from 'jszip';
import {openArchive} from '../../../src/backup/open_archive';
import {getNote} from '../../../src/db/note_records';
import {UserError} from '../../../src/rules/user_error';
import {
  dumpLibrary,
  editRecords,
  editZip,
  exportZips,
  PASSWORD,
  replaceFromZips,
  startStoreWithPhoto,
} from '../../support/backup';

const TWO_PARTS = {partLimits: {maxSize: 1e6, maxCount: 2}};

async function createForeignZip(paths) {
  const zip = new JSZip();
  paths.forEach(path => zip.file(path, '{"name": "Another app"}'));
  return [await zip.generateAsync({type: 'nodebuffer'})];
}

const withEditedZip = edit => async store => [
  await editZip((await exportZips(store))[0], edit),
];

const withEditedRecords = (path, edit) => async store => [
  await editRecords((await exportZips(store))[0], path, edit),
];

const withNoteFields = fields =>
  withEditedRecords('notes/1.json', ([note]) => Object.assign(note, fields));

test.each([
  ['text', () => [Buffer.from('Dear diary')], 'isn’t a zip file'],
  ['an empty file', () => [Buffer.alloc(0)], 'isn’t a zip file'],
  [
    'someone else’s zip',
    () => createForeignZip(['notes.json']),
    'not a Tuckleaf backup',
  ],
  [
    'someone else’s manifest',
    () => createForeignZip(['manifest.json']),
    'not a Tuckleaf backup',
  ],
  [
    'a zip cut off halfway',
    async store =>
      (await exportZips(store)).map(bytes =>
        bytes.subarray(0, bytes.length / 2),
      ),
    'cut short',
  ],
  [
    'a newer format',
    withEditedZip((zip, manifest) =>
      Object.assign(manifest, {version: 2, entries: null}),
    ),
    'newer Tuckleaf',
  ],
  [
    'a missing part',
    async store => (await exportZips(store, TWO_PARTS)).slice(1),
    'A part is missing',
  ],
  [
    'one part twice',
    async store => Array(2).fill((await exportZips(store, TWO_PARTS))[0]),
    'A part is missing',
  ],
  [
    'parts of two archives',
    async store => [
      (await exportZips(store, TWO_PARTS))[0],
      (await exportZips(store, TWO_PARTS))[1],
    ],
    'different backups',
  ],
  [
    'a wrong password',
    store => exportZips(store, {password: 'another one'}),
    'isn’t this backup’s password',
  ],
  [
    'a bad checksum',
    withEditedZip(zip => zip.file('notes/1.json', '[]')),
    'has changed since',
  ],
  [
    'a missing entry',
    withEditedZip(zip => zip.remove('notes/1.json')),
    'a file is missing',
  ],
  [
    'a ../ entry',
    withEditedZip(zip => zip.file('../outside', '')),
    'outside the backup',
  ],
  [
    'a ..\\ entry',
    withEditedZip(zip => zip.file('files\\..\\..\\outside', '')),
    'outside the backup',
  ],
  [
    'a ../ path in the manifest',
    withEditedZip((zip, {entries}) =>
      Object.assign(entries[0], {path: 'files/../../initial/library.sqlite'}),
    ),
    'outside the backup',
  ],
  [
    'an entry past its stated size',
    withEditedZip(zip => zip.file('notes/1.json', Buffer.alloc(2e6))),
    'more than its stated size',
  ],
  [
    'a stated size past the limit',
    withEditedZip((zip, {entries}) => Object.assign(entries[0], {size: 3e8})),
    'more than 250 MB',
  ],
  [
    'an invalid manifest',
    withEditedZip((zip, manifest) => delete manifest.entries),
    'list of contents',
  ],
  [
    'a file dropped from the manifest',
    withEditedZip((zip, {entries}) => entries.pop()),
    'can’t be read',
  ],
  [
    'a chunk dropped from the manifest',
    withEditedZip((zip, {entries}) => entries.shift()),
    'can’t be read',
  ],
  [
    'a ../ path in a note',
    withNoteFields({themeId: 'photo:../initial/files/a.jpg'}),
    'can’t be read',
  ],
  [
    'a note without its folder',
    withNoteFields({folderId: 'unknown'}),
    'can’t be read',
  ],
  [
    'an impossible date',
    withNoteFields({dueAt: '2027-02-30'}),
    'can’t be read',
  ],
  [
    'a note past 1 MB',
    withNoteFields({bodyHtml: `<p>${'a'.repeat(2 ** 20)}</p>`}),
    '1 MB',
  ],
  [
    'a folder with the app’s lock scope',
    withEditedRecords('library.json', ({folders}) =>
      folders.push({...folders[0], id: 'app'}),
    ),
    'can’t be read',
  ],
])(
  '%s is refused and changes nothing',
  async (_, createZips, expectedMessage) => {
    const {store} = await startStoreWithPhoto();
    const expected = await dumpLibrary(store);

    const result = replaceFromZips(store, await createZips(store), {
      password: PASSWORD,
    });

    await expect(result).rejects.toThrow(expectedMessage);
    await expect(result).rejects.toBeInstanceOf(UserError);
    expect(await dumpLibrary(store)).toEqual(expected);
    expect(await store.services.files.list('libraries')).toEqual(['initial']);
  },
);

test('a zip past 250 MB is refused without being read', async () => {
  const files = {getSize: async () => 251 * 2 ** 20};

  const result = openArchive(files, [{name: 'film.zip', path: 'film.zip'}]);

  await expect(result).rejects.toThrow('“film.zip” holds more than 250 MB');
});

test('a zip past 65,000 entries is refused', async () => {
  const {store} = await startStoreWithPhoto();
  const zips = await exportZips(store);
  // Generating a zip with this many entries would take many seconds.
  const files = {...Array(65001).fill({dir: false})};
  jest.spyOn(JSZip, 'loadAsync').mockResolvedValueOnce({files});

  await expect(replaceFromZips(store, zips)).rejects.toThrow(
    'more than 65,000 files',
  );
});

test('imported HTML is sanitized', async () => {
  const {store, noteId} = await startStoreWithPhoto();
  const bodyHtml =
    '<p onclick="a()">Hello</p><script>a()</script><img src="https://example.com/a.png">';

  await replaceFromZips(store, await withNoteFields({bodyHtml})(store));

  expect((await getNote(store.db, noteId)).bodyHtml).toBe('<p>Hello</p>');
});
