import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import fc from 'fast-check';
import {NOTE_DEFAULTS} from '../../../src/db/note_rows';
import {convertTextToHtml} from '../../../src/rules/html/text_to_html';
import {
  renderNoteFragment,
  renderNoteHtml,
  renderNoteText,
} from '../../../src/rules/note_rendering';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../../../src/theme/text_colors';
import {
  buildAttachment,
  buildImageHtml,
  buildPinnedNote,
} from '../../support/records';

const CHECKLIST_HTML =
  '<ul data-type="taskList"><li data-checked="true"><p>Milk</p><ul data-type="taskList"><li data-checked="false"><p>Oat</p></li></ul></li></ul>';

function buildNote(fields) {
  return {...NOTE_DEFAULTS, bodyHtml: '', attachments: [], ...fields};
}

function parseXml(xml) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parser.parseFromString(xml, 'text/xml').documentElement;
}

describe('renderNoteText', () => {
  test.each([
    ['a nested check list', CHECKLIST_HTML, '☑\ufe0e Milk\n  ☐ Oat'],
    ['bullets', '<ul><li><p>a<br>b</p></li></ul>', '• a\n  b'],
    [
      'numbers',
      '<ol start="3"><li><p>a</p></li><li><p>b</p></li></ol>',
      '3. a\n4. b',
    ],
    ['blank lines and spaces', '<p>a  b</p><p></p><p>c</p>', 'a  b\n\nc'],
    ['a quote', '<blockquote><p>a</p><p>b</p></blockquote>', '> a\n> b'],
    [
      'a table',
      '<table><tbody><tr><th><p>a</p></th><th><p>b</p></th></tr><tr><td><p>1</p></td><td><p>2</p></td></tr></tbody></table>',
      'a | b\n1 | 2',
    ],
    [
      'the address behind a link',
      '<p><a href="https://example.com/a">Menu</a></p>',
      'Menu (https://example.com/a)',
    ],
    [
      'a visible address once',
      '<p><a href="mailto:me@example.com">me@example.com</a></p>',
      'me@example.com',
    ],
  ])('renders %s', (description, bodyHtml, expected) => {
    expect(renderNoteText(buildNote({bodyHtml}))).toBe(expected);
  });

  test('lists the details of a to-do with absolute dates', () => {
    const note = buildNote({
      title: 'Rent',
      dueAt: '2027-01-11T09:00',
      alarmAt: '2027-01-11T08:30',
      repeat: 'monthly',
      priority: 3,
      done: true,
      tags: ['home'],
    });
    expect(renderNoteText(note).split('\n')).toEqual([
      'Rent',
      'Due: Mon 11 January 2027, 9:00',
      'Repeats: Monthly',
      'Alarm: Mon 11 January 2027, 8:30',
      'Priority: High',
      'Status: Done',
      'Tags: #home',
    ]);
  });

  test('lists the date, mood and weather of a diary entry', () => {
    const diary = {date: '2027-01-01', mood: 'good', weather: 'snowy'};
    expect(renderNoteText(buildNote({diary}))).toBe(
      'Date: Fri 1 January 2027\nMood: Good\nWeather: Snowy',
    );
  });

  test('gives a map its pin, coordinates and credits', () => {
    expect(renderNoteText(buildNote(buildPinnedNote('', 'Hotel')))).toBe(
      '[Map 1] Hotel (38.7223, -9.1393). Map data: Natural Earth · GeoNames, CC BY 4.0',
    );
  });
});

describe('renderNoteFragment', () => {
  test('keeps any title, tag, pin label and body as text', () => {
    const textArbitrary = fc
      .array(
        fc.constantFrom('<b>', '</h1>', '&', '&amp;', '"', "'", '$&', '牛'),
        {minLength: 1},
      )
      .map(parts => parts.join(''));
    fc.assert(
      fc.property(textArbitrary, text => {
        const note = buildNote({...buildPinnedNote(text, text), tags: [text]});
        note.bodyHtml += convertTextToHtml(text);
        const blocks = [...parseXml(renderNoteFragment(note)).childNodes];
        expect(blocks.map(block => block.textContent)).toEqual([
          text,
          `Tags: #${text}`,
          expect.stringContaining(`[Map 1] ${text} (`),
          text,
        ]);
      }),
      {seed: 7},
    );
  });

  test('shows ticks as characters', () => {
    const html = renderNoteFragment(buildNote({bodyHtml: CHECKLIST_HTML}));
    expect(parseXml(html).textContent).toBe('☑\ufe0e Milk☐ Oat');
  });

  test('uses the light form of text colors and highlights', () => {
    const [color] = TEXT_COLORS;
    const [highlight] = HIGHLIGHT_COLORS;
    const bodyHtml = `<p><span data-color="${color.id}">a</span><mark data-color="${highlight.id}">b</mark></p>`;
    expect(renderNoteFragment(buildNote({bodyHtml}))).toContain(
      `<span style="color:${color.light}">a</span><span style="background-color:${highlight.light}">b</span>`,
    );
  });

  test('takes the URL of a picture from getImageSource', () => {
    const note = buildNote({
      bodyHtml: buildImageHtml('a'),
      attachments: [buildAttachment('a')],
    });
    expect(renderNoteFragment(note, ({id}) => `cid:${id}`)).toContain(
      '<img src="cid:a" alt="Photo 1"',
    );
  });

  test('drops scripts, event handlers, unsafe links and remote images', () => {
    const bodyHtml =
      '<script>unsafe()</script><p onclick="unsafe()"><a href="data:unsafe">a</a></p><img src="https://unsafe.example/a.png">';
    expect(renderNoteFragment(buildNote({bodyHtml}))).not.toContain('unsafe');
  });
});

test('renderNoteHtml escapes the document title', () => {
  expect(renderNoteHtml(buildNote({title: '</title>&'}))).toContain(
    '<title>&lt;/title&gt;&amp;</title>',
  );
});
