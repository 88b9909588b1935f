import {devices} from '@playwright/test';
import {
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  getTitle,
  goBack,
  openSeededNote,
  startNote,
} from '../support/editor';
import {expect, getButton, getRow, test} from '../support/fixtures';
import {openSeededFolder} from '../support/lists';

/** Drives Chromium's input method editor, as a phone's keyboard does. */
async function createInputMethod(page) {
  const session = await page.context().newCDPSession(page);
  return {
    async compose(...texts) {
      for (const text of texts) {
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      }
    },
    commit: text => session.send('Input.insertText', {text}),
  };
}

async function startComposing(page) {
  await openSeededFolder(page, {});
  await startNote(page);
  return createInputMethod(page);
}

test('an autosave does not disturb a Japanese composition', async ({page}) => {
  const inputMethod = await startComposing(page);
  await inputMethod.compose('か', 'かい', 'かいぎ');
  await page.getByText('Saved', {exact: true}).waitFor();
  await inputMethod.commit('会議');
  await page.keyboard.type('!');
  await expectBodyHtml(page, '<p>会議!</p>');
});

test('going back keeps the Korean syllable that is being composed', async ({
  page,
}) => {
  const inputMethod = await startComposing(page);
  for (const syllable of ['장', '보']) {
    await inputMethod.compose(syllable);
    await inputMethod.commit(syllable);
  }
  await inputMethod.compose('ㄱ', '기');
  await goBack(page);
  await expect(getRow(page, '장보기')).toBeVisible();
});

test('a keyboard that composes every word is undone a word at a time', async ({
  page,
}) => {
  const inputMethod = await startComposing(page);
  await inputMethod.compose('o', 'on', 'one');
  await inputMethod.commit('one ');
  await inputMethod.compose('t', 'tw', 'two');
  await getButton(page, 'Undo').click();
  await expectBodyHtml(page, '<p>one </p>');
});

test('composing over a selection leaves its picture', async ({page}) => {
  const picture = '<img data-attachment-id="a">';
  await openSeededNote(page, {bodyHtml: `<p>above</p>${picture}<p>below</p>`});
  await focusBodyEnd(page);
  await page.keyboard.press('ControlOrMeta+a');
  const inputMethod = await createInputMethod(page);
  await inputMethod.compose('か', 'かい');
  await inputMethod.commit('会');
  await expectBodyHtml(page, `<p>会</p>${picture}`);
});

// On Android, ProseMirror leaves Enter to the browser and reads the DOM change.
test.describe('with Android’s user agent', () => {
  test.use({userAgent: devices['Pixel 7'].userAgent});

  test('Enter and the keyboard’s own clipboard make one item a line', async ({
    page,
  }) => {
    await openSeededFolder(page, {});
    await startNote(page, 'Checklist');
    await getTitle(page).click();
    await page.keyboard.type('Shop\nmilk\n');
    await page.keyboard.insertText('eggs\nbread');
    await expect(getTitle(page)).toHaveText('Shop');
    await expect(getEditor(page).getByRole('listitem')).toHaveText([
      'milk',
      'eggs',
      'bread',
    ]);
  });
});
