import {expect, getButton, getRow} from './fixtures';
import {openSeededFolder} from './lists';

export function getEditorFrame(page) {
  return page.frameLocator('iframe[title="Note editor"]');
}

/** The editable element, which holds the title and the body. */
export function getEditor(page) {
  return getEditorFrame(page).getByRole('textbox', {name: 'Note text'});
}

export function getTitle(page) {
  return getEditorFrame(page).getByRole('textbox', {name: 'Title'});
}

/** Opens the note whose card starts with `title`, from the current list. */
export async function openNote(page, title) {
  await getRow(page, title).click();
  await page.waitForFunction(() => {
    const {editor} = window.tuckleaf.store;
    return Boolean(editor.session) && editor.page.is_ready;
  });
}

/** Starts a note from the open folder, and waits for the caret in its body. */
export async function startNote(page, typeLabel = 'Memo') {
  await getButton(page, 'New note').first().click();
  await getButton(page, typeLabel).click();
  await expect(getEditor(page)).toBeFocused();
}

/** Opens the app on one stored note, titled "Plan" by default. Returns its id. */
export async function openSeededNote(page, fields) {
  const note = {title: 'Plan', ...fields};
  const {noteIds} = await openSeededFolder(page, {}, [note]);
  await openNote(page, note.title);
  return noteIds[0];
}

/** Puts the caret at the end of the body. */
export async function focusBodyEnd(page) {
  await getEditor(page).locator('p').last().click();
  await page.keyboard.press('ControlOrMeta+End');
}

export async function chooseMenuItem(page, label) {
  await getButton(page, 'More').click();
  await getButton(page, label).click();
}

/** Resolves to the open note's `{title, bodyHtml}`, as the app will store it. */
export function getNoteText(page) {
  return page.evaluate(() => window.tuckleaf.store.editor.session?.text);
}

export function expectBodyHtml(page, expectedHtml) {
  return expect
    .poll(async () => (await getNoteText(page))?.bodyHtml)
    .toBe(expectedHtml);
}

/** Puts `{mimeType: string}` on the browser's clipboard. */
export function writeClipboard(page, contentByType) {
  return page.evaluate(
    content => navigator.clipboard.write([new ClipboardItem(content)]),
    contentByType,
  );
}

/** Pastes `{mimeType: string}` unsanitized; an image type is added as a file. */
export function dispatchPaste(page, contentByType) {
  return getEditor(page).evaluate((element, content) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of Object.entries(content)) {
      if (type.startsWith('image/')) {
        clipboardData.items.add(new File([data], 'image', {type}));
      } else {
        clipboardData.setData(type, data);
      }
    }
    element.dispatchEvent(
      new ClipboardEvent('paste', {clipboardData, cancelable: true}),
    );
  }, contentByType);
}

/** Presses Back, and waits until no note is open. */
export async function goBack(page) {
  await getButton(page, 'Back').click();
  await page.waitForFunction(() => !window.tuckleaf.store.editor.target);
}
