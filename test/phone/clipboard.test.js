import {getStringAsync} from 'expo-clipboard';
import {clipboard} from '../../phone/editor/clipboard';

jest.mock('expo-clipboard', () => ({
  StringFormat: {HTML: 'html'},
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));

function setSystemClipboard(html, text) {
  getStringAsync.mockImplementation(async options =>
    options?.preferredFormat === 'html' ? html : text,
  );
}

test.each([
  ['iOS', '<d> & e'],
  ['Android', '&lt;d&gt; &amp; e'],
])('plain text that %s offers as HTML stays text', async (system, html) => {
  setSystemClipboard(html, '<d> & e');
  expect(await clipboard.read()).toEqual({html: null, text: '<d> & e'});
});

describe('after a copy that the system rewrote', () => {
  const content = {html: '<p><mark data-color="blue">a</mark></p>', text: 'a'};

  beforeEach(() => {
    setSystemClipboard('<p class="p1">a</p>', 'a');
    return clipboard.write(content);
  });

  test('the original is pasted', async () => {
    expect(await clipboard.read()).toEqual(content);
  });

  test('a later copy from another app replaces it', async () => {
    setSystemClipboard('<b>b</b>', 'b');
    expect(await clipboard.read()).toEqual({html: '<b>b</b>', text: 'b'});
  });
});
