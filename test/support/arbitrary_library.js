import fc from 'fast-check';
import {trashFolder} from '../../src/db/trash';
import {MOOD_LABELS, WEATHER_LABELS} from '../../src/rules/diary';
import {SORT_LABELS, VIEW_LABELS} from '../../src/rules/folders';
import {cleanHtml} from '../../src/rules/html/clean_html';
import {NOTE_TYPE_LABELS} from '../../src/rules/note_types';
import {REPEAT_LABELS} from '../../src/rules/repeats';
import {buildPhotoThemeId} from '../../src/theme/backgrounds/photo';
import {buildImageHtml} from './records';
import {addFile, addFolder, createPhoto} from './seeding';

const BLOCKS = [
  '<h1 style="text-align: center;">見出し</h1>',
  '<p>two  spaces &amp; &lt;tags&gt;<br><strong>bold</strong></p>',
  '<p></p>',
  '<p><a href="https://example.com/?a=1&amp;b=2">link</a><mark data-color="yellow">👩‍👩‍👧</mark></p>',
  '<ul data-type="taskList"><li data-checked="true"><p>Milk</p></li><li data-checked="false"><p>Eggs</p></li></ul>',
  '<pre><code>a\n\t"b"\\</code></pre>',
  '<table><tbody><tr><td><p>cell</p></td></tr></tbody></table>',
];

const createKeyArbitrary = labels => fc.constantFrom(...Object.keys(labels));
const createTextArbitrary = (maxLength, minLength = 0) =>
  fc.string({unit: 'grapheme', minLength, maxLength});

const timestamp = fc.integer({min: 1e12, max: 2e12});
const wallDateTime = timestamp.map(time =>
  new Date(time).toISOString().slice(0, 16),
);
const wallDate = wallDateTime.map(value => value.slice(0, 10));
const color = fc.stringMatching(/^#[0-9A-F]{6}$/);
const icon = fc.constantFrom('folder', 'star', '🦊');
const font = fc.option(fc.constantFrom('lora', 'font-of-a-newer-version'));
const bytes = fc
  .uint8Array({maxLength: 2000, size: 'max'})
  .map(array => Buffer.from(array));
const coordinate = fc.option(fc.integer().map(value => value / 3e7));
const bodyHtml = fc
  .array(fc.constantFrom(...BLOCKS), {maxLength: 4})
  .map(blocks => cleanHtml(blocks.join('')));

const attachment = fc.record({
  bytes,
  isInBody: fc.boolean(),
  kind: fc.constantFrom('photo', 'drawing', 'map'),
  mapLat: coordinate,
  mapLng: coordinate,
  mapZoom: coordinate,
  pinLat: coordinate,
  pinLng: coordinate,
  pinLabel: fc.option(createTextArbitrary(20)),
  strokesJson: fc.option(fc.json()),
});

const note = fc.record({
  type: createKeyArbitrary(NOTE_TYPE_LABELS),
  title: createTextArbitrary(120),
  bodyHtml,
  color: fc.option(color),
  icon: fc.option(icon),
  font,
  fontSize: fc.option(fc.integer({min: 10, max: 36})),
  theme: fc.oneof(fc.constantFrom(null, 'journal'), bytes),
  tags: fc.array(createTextArbitrary(10), {maxLength: 3}),
  priority: fc.nat(3),
  dueAt: fc.option(fc.oneof(wallDate, wallDateTime)),
  repeat: createKeyArbitrary(REPEAT_LABELS),
  repeatDay: fc.option(fc.integer({min: 1, max: 31})),
  nextNoteId: fc.option(fc.uuid()),
  alarmAt: fc.option(wallDateTime),
  done: fc.boolean(),
  position: fc.integer(),
  readOnly: fc.boolean(),
  deleted: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
  diary: fc.option(
    fc.record({
      date: wallDate,
      mood: fc.option(createKeyArbitrary(MOOD_LABELS)),
      weather: fc.option(createKeyArbitrary(WEATHER_LABELS)),
    }),
  ),
  anniversary: fc.option(
    fc.record({
      month: fc.integer({min: 1, max: 12}),
      day: fc.integer({min: 1, max: 29}),
      isLunar: fc.boolean(),
      isLeapMonth: fc.boolean(),
      remindDaysBefore: fc.nat(30),
    }),
  ),
  versions: fc.array(
    fc.record({createdAt: timestamp, title: createTextArbitrary(20), bodyHtml}),
    {maxLength: 3},
  ),
  pictures: fc.array(attachment, {maxLength: 2}),
});

const folder = fc.record({
  name: createTextArbitrary(40, 1),
  color,
  icon,
  font,
  theme: fc.oneof(fc.constantFrom(null, 'dawn'), bytes),
  view: createKeyArbitrary(VIEW_LABELS),
  sort: fc.option(createKeyArbitrary(SORT_LABELS)),
  sortReversed: fc.boolean(),
  isTrashed: fc.boolean(),
  notes: fc.array(note, {maxLength: 5}),
});

export const arbitraryLibrary = fc.array(folder, {maxLength: 4});

async function storeTheme(store, theme) {
  return Buffer.isBuffer(theme)
    ? buildPhotoThemeId(await addFile(store, theme))
    : theme;
}

/** A picture that is not in the body is in an earlier version. */
async function storeNote(store, folderId, {theme, pictures, ...fields}) {
  const record = {
    ...fields,
    folderId,
    attachments: [],
    versions: [...fields.versions],
  };
  for (const picture of pictures) {
    const photo = {...(await createPhoto(store, picture.bytes)), ...picture};
    const imageHtml = buildImageHtml(photo.id);
    record.attachments.push(photo);
    if (picture.isInBody) {
      record.bodyHtml += imageHtml;
    } else {
      record.versions.push({createdAt: 1, title: '', bodyHtml: imageHtml});
    }
  }
  await store.notes.createNote({
    ...record,
    themeId: await storeTheme(store, theme),
    deletedAt: fields.deleted ? Date.now() : null,
  });
}

/** Stores a value of `arbitraryLibrary`. */
export async function storeLibrary(store, folders) {
  for (const {theme, isTrashed, notes, ...fields} of folders) {
    const folderId = await addFolder(store, {
      ...fields,
      themeId: await storeTheme(store, theme),
    });
    for (const noteFields of notes) {
      await storeNote(store, folderId, noteFields);
    }
    if (isTrashed) {
      await trashFolder(store.db, folderId);
    }
  }
}
