import {addSampleLibrary} from '../../dev/samples/sample_library';
import {cleanHtml} from '../../src/rules/html/clean_html';
import {NOTE_TYPE_LABELS} from '../../src/rules/note_types';
import {setClock} from '../support/clock';
import {openTestDatabase} from '../support/test_database';

const NOTE_COUNT = 301;

async function generateNotes(seed) {
  const {db} = await openTestDatabase();
  await addSampleLibrary(db, {noteCount: NOTE_COUNT, seed});
  return db.query(
    `SELECT id, type, title, bodyHtml FROM notes
     JOIN note_bodies ON noteId = id ORDER BY id`,
  );
}

beforeEach(() => setClock('2027-01-08T12:00'));

test('the library has exactly noteCount notes', async () => {
  expect(await generateNotes(1)).toHaveLength(NOTE_COUNT);
});

test('equal seeds give equal notes', async () => {
  expect(await generateNotes(1)).toEqual(await generateNotes(1));
});

test('different seeds give different notes', async () => {
  expect(await generateNotes(1)).not.toEqual(await generateNotes(2));
});

test('every note type occurs', async () => {
  const types = (await generateNotes(1)).map(note => note.type);
  expect(new Set(types)).toEqual(new Set(Object.keys(NOTE_TYPE_LABELS)));
});

test('the bodies are valid note HTML', async () => {
  const bodies = (await generateNotes(1)).map(note => note.bodyHtml);
  expect(bodies.map(body => cleanHtml(body))).toEqual(bodies);
});
