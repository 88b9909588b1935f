import {
  buildMemoFields,
  buildTodoFields,
  parseCaptureLink,
} from '../../../src/rules/capture';
import {findChips} from '../../../src/rules/capture_chips';

const THURSDAY_AFTERNOON = '2027-01-07T14:30';

const parseTodo = text => buildTodoFields(text, THURSDAY_AFTERNOON);

test.each([
  ['today', '2027-01-07'],
  ['tonight', '2027-01-07'],
  ['Tomorrow', '2027-01-08'],
  ['tomorrow 3pm', '2027-01-08T15:00'],
  ['tomorrow at 3 PM', '2027-01-08T15:00'],
  ['at 9.30am tomorrow', '2027-01-08T09:30'],
  ['16:45', '2027-01-07T16:45'],
  ['9am', '2027-01-08T09:00'],
  ['at noon', '2027-01-08T12:00'],
  ['monday', '2027-01-11'],
  ['by Friday', '2027-01-08'],
  ['thursday', '2027-01-07'],
  ['thursday 9am', '2027-01-14T09:00'],
  ['on sat', '2027-01-09'],
  ['sun 10am', '2027-01-10T10:00'],
  ['next week', '2027-01-14'],
  ['in 3 days', '2027-01-10'],
  ['in 20 minutes', '2027-01-07T14:50'],
  ['in an hour', '2027-01-07T15:30'],
  ['7 jan', '2027-01-07'],
  ['on 3rd of May', '2027-05-03'],
  ['on the 3rd of May', '2027-05-03'],
  ['on the 7th', '2027-01-07'],
  ['by the 2nd at 9am', '2027-02-02T09:00'],
  ['March 14', '2027-03-14'],
  ['2 January', '2028-01-02'],
  ['2027-02-28', '2027-02-28'],
  ['3:30 p.m.', '2027-01-07T15:30'],
  ['at 3 p.m. tomorrow', '2027-01-08T15:00'],
  ['at\u00a03:00\u202fPM', '2027-01-07T15:00'],
  ['tonight 8:30', '2027-01-07T20:30'],
  ['tonight 1:30', '2027-01-08T01:30'],
  ['tonight 12am', '2027-01-08T00:00'],
  ['the day after tomorrow', '2027-01-09'],
  ['friday next week', '2027-01-15'],
  ['next week on Friday', '2027-01-15'],
  ['on Friday, 15 January', '2027-01-15'],
  ['16 Jan sat 3pm', '2027-01-16T15:00'],
])('"Call Sam %s" is due at %s', (phrase, dueAt) => {
  expect(parseTodo(`Call Sam ${phrase}`)).toMatchObject({
    title: 'Call Sam',
    dueAt,
  });
});

test.each([
  'buy sun cream',
  'put on sun cream',
  'call May',
  '2 apples',
  'room 5',
  'movie night',
  'Weekly report',
  'run for 30 minutes',
  'add 1/2 cup of sugar',
  'print tomorrow’s agenda',
  'minutes from last monday',
  'pay on 31 February',
  'meet on the 3rd floor',
  'pay on the 32nd',
  'March 45 miles',
  'meet at 25:00',
  'book seat #12',
  'learn C#',
  'Well done!',
  'wow !!!!',
  'gym every other monday',
  'gym every monday and thursday',
  'gym every Mon, Wed and Friday',
  'workshop from 2pm to 4pm',
  'workshop 2:00 - 3:00 pm',
])('"%s" stays text', text => {
  expect(parseTodo(text)).toMatchObject({
    title: text,
    dueAt: null,
    repeat: 'none',
    priority: 0,
    tags: [],
  });
});

test.each([
  ['Film this evening 7:30', '2027-01-07T19:30'],
  ['Call tomorrow at 3:30 in the afternoon', '2027-01-08T15:30'],
  ['Film Friday night 9:15', '2027-01-08T21:15'],
  ['Book the evening class 09:30', '2027-01-08T09:30'],
  ['Call Sam tomorrow 3:30', '2027-01-08T15:30'],
  ['Flight tomorrow 06:15', '2027-01-08T06:15'],
  ['Run tomorrow morning 6:15', '2027-01-08T06:15'],
  ['Bus tomorrow 7:00', '2027-01-08T07:00'],
  ['Night shift ends 6:00', '2027-01-08T06:00'],
])('"%s" is due at %s', (text, dueAt) => {
  expect(parseTodo(text).dueAt).toBe(dueAt);
});

test.each(['2027-01-04', '2027-01-08', '2027-01-09', '2027-01-10'])(
  'on %s, a weekday of "next week" is in the week from 11 January',
  today => {
    const dueDates = ['monday', 'friday', 'sunday'].map(
      weekday =>
        buildTodoFields(`Pay ${weekday} next week`, `${today}T14:30`).dueAt,
    );
    expect(dueDates).toEqual(['2027-01-11', '2027-01-15', '2027-01-17']);
  },
);

test('a word after a date is not read as a short weekday', () => {
  expect(parseTodo('16 Jan sun cream').title).toBe('sun cream');
});

test('full-width "#" and "!" make chips', () => {
  expect(parseTodo('牛乳\u3000＃家\u3000！！')).toMatchObject({
    title: '牛乳',
    tags: ['家'],
    priority: 2,
  });
});

test('a pasted title has no control characters', () => {
  expect(parseTodo('Pa\0ck\vSocks').title).toBe('Pack');
});

test('a typed time sets the alarm', () => {
  expect(parseTodo('Dentist tomorrow 3pm').alarmAt).toBe('2027-01-08T15:00');
});

test('a date without a time sets no alarm', () => {
  expect(parseTodo('Dentist tomorrow').alarmAt).toBeNull();
});

test.each([
  ['every monday', 'weekly', '2027-01-11'],
  ['every Monday 8am', 'weekly', '2027-01-11T08:00'],
  ['every day', 'daily', '2027-01-07'],
  ['every month 31 jan', 'monthly', '2027-01-31'],
  ['on the 1st every month', 'monthly', '2027-02-01'],
  ['every month on the 31st', 'monthly', '2027-01-31'],
  ['every year', 'yearly', '2027-01-07'],
])('"Bins %s" repeats %s from %s', (phrase, repeat, dueAt) => {
  expect(parseTodo(`Bins ${phrase}`)).toMatchObject({
    title: 'Bins',
    repeat,
    dueAt,
  });
});

test('tags and priority leave the title', () => {
  expect(parseTodo('Fix #Home the !! tap #diy #home')).toMatchObject({
    title: 'Fix the tap',
    tags: ['home', 'diy'],
    priority: 2,
  });
});

test.each(['Buy milk, tomorrow', 'Tomorrow, Buy milk'])(
  'the comma of "%s" leaves the title with the date',
  text => {
    expect(parseTodo(text).title).toBe('Buy milk');
  },
);

test('a removed chip keeps its words in the title', () => {
  const text = 'Watch Tomorrow Never Dies';
  const [{phrases}] = findChips(text, THURSDAY_AFTERNOON);
  expect(
    buildTodoFields(text, THURSDAY_AFTERNOON, [phrases[0].key]),
  ).toMatchObject({title: text, dueAt: null});
});

test('further lines become sub-items', () => {
  expect(parseTodo('Pack\r\nSocks\n\n<Hat>').bodyHtml).toBe(
    '<ul data-type="taskList"><li data-checked="false"><p>Socks</p></li><li data-checked="false"><p>&lt;Hat&gt;</p></li></ul>',
  );
});

test('a sub-item loses its typed bullet', () => {
  expect(parseTodo('Pack\n- Socks').bodyHtml).toContain('<p>Socks</p>');
});

test('a long title continues in the body at a word boundary', () => {
  const title = Array(20).fill('apple').join(' ');
  expect(parseTodo(`${title} banana cherry`)).toMatchObject({
    title,
    bodyHtml: '<p>banana cherry</p>',
  });
});

test('a long title is not cut inside an emoji', () => {
  const family = '👨‍👩‍👧';
  expect(parseTodo(family.repeat(121))).toMatchObject({
    title: family.repeat(120),
    bodyHtml: `<p>${family}</p>`,
  });
});

test('a memo keeps its blank lines, spaces and markup characters', () => {
  expect(buildMemoFields('a  b\n\n<d> & e').bodyHtml).toBe(
    '<p>a  b</p><p></p><p>&lt;d&gt; &amp; e</p>',
  );
});

test.each([
  ['tuckleaf://memo', {isTodo: false, text: ''}],
  ['tuckleaf://todo?text=Milk%20%26+eggs', {isTodo: true, text: 'Milk & eggs'}],
  ['tuckleaf://todo/?text=Tap #home', {isTodo: true, text: 'Tap #home'}],
  ['tuckleaf://memo?text=100%', {isTodo: false, text: '100%'}],
  ['tuckleaf://settings', null],
  ['https://example.com/memo', null],
])('parseCaptureLink(%s)', (url, expected) => {
  expect(parseCaptureLink(url)).toEqual(expected);
});
