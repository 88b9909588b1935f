import {faker} from '@faker-js/faker/locale/en';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import times from 'lodash/times';
import {createFolder} from '../../src/db/folders';
import {buildNoteInserts} from '../../src/db/note_inserts';
import {POSITION_GAP} from '../../src/db/note_positions';
import {toWallDate} from '../../src/rules/wall_clock';
import {generateNote} from './sample_notes';

const NOTES_PER_TRANSACTION = 2000;

// A folder holds `share` of the notes, up to `maxCount`.
const SIZED_FOLDERS = [
  {
    fields: {name: 'Tasks', color: '#2F6BD0', icon: 'briefcase', view: 'todo'},
    types: ['todo'],
    share: 0.5,
    maxCount: 5000,
  },
  {
    fields: {
      name: 'Diary',
      color: '#8747B8',
      icon: 'book-open',
      view: 'diary',
      font: 'lora',
      themeId: 'journal',
    },
    types: ['diary'],
    share: 0.1,
    maxCount: 3000,
  },
  {
    fields: {
      name: 'Travel',
      color: '#177F7C',
      icon: 'plane',
      view: 'thumbnail',
      themeId: 'waves',
    },
    types: ['memo', 'checklist', 'quick'],
    share: 0.1,
  },
  {
    fields: {name: 'Shopping', color: '#E8892B', icon: 'shopping-cart'},
    types: ['shopping'],
    share: 0.03,
  },
  {
    fields: {
      name: 'Birthdays',
      color: '#C73A6C',
      icon: 'cake',
      font: 'caveat',
      themeId: 'confetti',
    },
    types: ['anniversary'],
    share: 0.03,
    maxCount: 200,
  },
];

// Holds the remaining notes, so it grows with the library.
const REMAINDER_FOLDER = {
  fields: {name: 'Notes', color: '#33824D', icon: 'lightbulb'},
  types: ['memo', 'memo', 'memo', 'memo', 'checklist', 'todo'],
};

function planFolders(noteCount) {
  const folders = SIZED_FOLDERS.map(
    ({share, maxCount = Infinity, ...folder}) => ({
      ...folder,
      count: Math.min(Math.floor(noteCount * share), maxCount),
    }),
  );
  const count = noteCount - sum(folders.map(folder => folder.count));
  return [{...REMAINDER_FOLDER, count}, ...folders];
}

/**
 * Adds `noteCount` notes in new folders, and returns the folder ids by name.
 * On one day, equal seeds give equal notes.
 */
export async function addSampleLibrary(db, {noteCount, seed}) {
  const today = toWallDate(Date.now());
  const folders = planFolders(noteCount);
  const folderIds = {};
  for (const {fields} of folders) {
    folderIds[fields.name] = await createFolder(db, fields);
  }

  faker.seed(seed);
  const records = folders.flatMap(({fields, types, count}) =>
    times(count, index => ({
      ...generateNote(faker.helpers.arrayElement(types), today),
      folderId: folderIds[fields.name],
      position: (index + 1) * POSITION_GAP,
    })),
  );
  const batches = chunk(sortBy(records, 'updatedAt'), NOTES_PER_TRANSACTION);
  for (const batch of batches) {
    await db.batch(buildNoteInserts(db, batch));
  }
  return folderIds;
}
