import {MAX_PHOTO_BYTES} from '../../../../src/rules/limits';
import {failFileWrites} from '../../../support/faults';
import {readLibraryFile} from '../../../support/seeding';
import {createTestPhoto} from '../../../support/services/media';
import {startStore} from '../../../support/test_store';

const BROKEN_PHOTO = createTestPhoto({url: 'not an image'});

let store;

beforeEach(async () => {
  store = await startStore();
});

async function readSavedSize(fileUri) {
  const {size} = JSON.parse(await readLibraryFile(store, fileUri));
  return [size.width, size.height];
}

test.each([
  [
    [4000, 3000],
    [2048, 1536],
    [640, 480],
  ],
  [
    [3000, 4000],
    [1536, 2048],
    [480, 640],
  ],
  [
    [300, 200],
    [300, 200],
    [300, 200],
  ],
  [
    [9000, 1],
    [2048, 1],
    [640, 1],
  ],
])(
  'stores a %j photo at %j with a %j thumbnail',
  async ([width, height], expectedSize, expectedThumbnailSize) => {
    const [{fileUri, thumbnailUri}] = await store.media.importPhotos([
      createTestPhoto({width, height}),
    ]);
    expect(await readSavedSize(fileUri)).toEqual(expectedSize);
    expect(await readSavedSize(thumbnailUri)).toEqual(expectedThumbnailSize);
  },
);

test('keeps a format that can be transparent as PNG', async () => {
  const [{fileUri}] = await store.media.importPhotos([
    createTestPhoto({mimeType: 'image/webp'}),
  ]);
  expect(fileUri).toMatch(/\.png$/);
});

test('accepts a photo of exactly 50 MB', async () => {
  const photo = createTestPhoto({byteCount: MAX_PHOTO_BYTES});
  expect(await store.media.importPhotos([photo])).toHaveLength(1);
});

test.each([
  [
    'A photo can be up to 50 MB.',
    createTestPhoto({byteCount: MAX_PHOTO_BYTES + 1}),
  ],
  [
    'A photo can have up to 120 megapixels.',
    createTestPhoto({width: 20000, height: 20000}),
  ],
  ['The file is damaged, or is not a picture.', BROKEN_PHOTO],
])('refuses a photo with "%s"', async (reason, photo) => {
  expect(await store.media.importPhotos([photo])).toEqual([]);
  expect(store.toasts.current.message).toBe(
    `Couldn’t add the photo. ${reason}`,
  );
});

test('imports the usable photos of a selection in order', async () => {
  const attachments = await store.media.importPhotos([
    createTestPhoto({width: 10, height: 10}),
    BROKEN_PHOTO,
    createTestPhoto({width: 20, height: 20}),
  ]);
  expect(attachments.map(({width}) => width)).toEqual([10, 20]);
  expect(store.toasts.current.message).toMatch('Couldn’t add 1 of 3 photos.');
});

test('discards the temporary files of usable and broken photos', async () => {
  const photos = [createTestPhoto(), BROKEN_PHOTO];
  await store.media.importPhotos(photos);
  expect(store.services.photos.discardedUrls).toEqual(
    photos.map(({url}) => url),
  );
});

test('reports a full disk as such', async () => {
  failFileWrites(store.services.files);
  await store.media.importPhotos([createTestPhoto()]);
  expect(store.toasts.current.message).toMatch('storage is full');
});

test('pickBackgroundPhoto resolves to the stored file', async () => {
  store.services.photos.nextPhotos.push(createTestPhoto());
  const fileUri = await store.media.pickBackgroundPhoto();
  expect(await readSavedSize(fileUri)).toEqual([2048, 1536]);
});

test('pickBackgroundPhoto links to the settings after a denial', async () => {
  store.services.permissions.deniedNames.add('photos');
  expect(await store.media.pickBackgroundPhoto()).toBeNull();
  await store.toasts.current.action.onPress();
  expect(store.services.links.openedUrls).toEqual(['app-settings:']);
});

test('clean-up keeps the files of photos that a lock interrupted', async () => {
  const attachments = await store.media.importPhotos([createTestPhoto()]);
  store.media.suspendWork('note-id', {attachments});
  await store.library.deleteOrphanFiles();
  expect(await readSavedSize(attachments[0].fileUri)).toEqual([2048, 1536]);
});
