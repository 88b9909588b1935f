import fc from 'fast-check';
import {createNotes} from '../../../src/db/note_inserts';
import {listDueTodos, listFolderNotes} from '../../../src/db/note_lists';
import {SORT_LABELS} from '../../../src/rules/folders';
import {collectPages} from '../../support/paging';
import {explainQueries} from '../../support/query_plans';
import {openTestDatabase} from '../../support/test_database';

const ORDERS = Object.keys(SORT_LABELS).flatMap(sort => [
  {sort, sortReversed: false},
  {sort, sortReversed: true},
]);

let db;
let folderId;

beforeEach(async () => {
  ({db, folderId} = await openTestDatabase());
});

const getTitles = notes => notes.map(note => note.title);

async function listTitles(listing) {
  return getTitles(await listFolderNotes(db, {folderId, ...listing}));
}

test('names sort without regard to case or accents, and numbers by value', async () => {
  const titles = ['Note 10', 'note 2', 'Zebra', 'apple', 'Éclair', 'egg'];
  await createNotes(
    db,
    folderId,
    titles.map(title => ({title})),
  );
  expect(await listTitles({sort: 'name'})).toEqual([
    'apple',
    'Éclair',
    'egg',
    'note 2',
    'Note 10',
    'Zebra',
  ]);
});

test.each([
  [false, ['timed', 'all day', 'later', 'undated']],
  [true, ['later', 'all day', 'timed', 'undated']],
])(
  'undated notes come last when sortReversed is %s',
  async (sortReversed, expected) => {
    await createNotes(db, folderId, [
      {title: 'undated'},
      {title: 'later', dueAt: '2027-01-09'},
      {title: 'all day', dueAt: '2027-01-08'},
      {title: 'timed', dueAt: '2027-01-08T23:00'},
    ]);
    expect(await listTitles({sort: 'due', sortReversed})).toEqual(expected);
  },
);

test('the highest priority comes first', async () => {
  await createNotes(
    db,
    folderId,
    [1, 3, 0].map(priority => ({title: `p${priority}`, priority})),
  );
  expect(await listTitles({sort: 'priority'})).toEqual(['p3', 'p1', 'p0']);
});

test('the Diary view orders by day, and by the sort within a day', async () => {
  await createNotes(db, folderId, [
    {title: 'b', diary: {date: '2020-01-02'}},
    {title: 'created', createdAt: new Date(2020, 0, 3, 12).getTime()},
    {title: 'oldest', diary: {date: '2020-01-01'}},
    {title: 'a', diary: {date: '2020-01-02'}},
  ]);
  expect(await listTitles({view: 'diary', sort: 'name'})).toEqual([
    'created',
    'a',
    'b',
    'oldest',
  ]);
});

test('Today lists the open to-dos that are due or overdue', async () => {
  await createNotes(db, folderId, [
    {title: 'overdue', dueAt: '2027-01-01'},
    {title: 'today', dueAt: '2027-01-07'},
    {title: 'tomorrow', dueAt: '2027-01-08T00:00'},
    {title: 'morning', dueAt: '2027-01-07T09:00'},
    {title: 'done', dueAt: '2027-01-07', done: true},
  ]);
  const notes = await collectPages(
    page => listDueTodos(db, '2027-01-07', page),
    2,
  );
  expect(getTitles(notes)).toEqual(['overdue', 'morning', 'today']);
});

describe('with many equal sort keys', () => {
  const noteArbitrary = fc.record({
    type: fc.constant('todo'),
    title: fc.constantFrom('a', 'b'),
    done: fc.boolean(),
    priority: fc.nat(1),
    dueAt: fc.constantFrom(null, '2027-01-01', '2027-01-02'),
    createdAt: fc.nat(2),
    updatedAt: fc.nat(2),
    diary: fc.constantFrom(null, {date: '2027-01-01'}),
  });

  beforeEach(() =>
    createNotes(db, folderId, fc.sample(noteArbitrary, {seed: 3, numRuns: 40})),
  );

  test.each(['list', 'diary'])(
    'pages of the %s view cover each note once',
    async view => {
      for (const order of ORDERS) {
        const listing = {folderId, view, ...order};
        const pagedNotes = await collectPages(
          page => listFolderNotes(db, listing, page),
          7,
        );
        expect(pagedNotes).toEqual(await listFolderNotes(db, listing));
      }
    },
  );

  test.each(ORDERS)('a page of %j needs no sorting step', async order => {
    const listing = {folderId, ...order};
    const [after] = await listFolderNotes(db, listing);
    const plan = await explainQueries(db, () =>
      listFolderNotes(db, listing, {after}),
    );
    expect(plan).not.toMatch(/TEMP B-TREE|SCAN notes/);
  });
});
