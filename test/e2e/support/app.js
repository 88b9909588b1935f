import {FOLDER_FIELDS} from '../../support/records';
import {getRow} from './locators';

export async function openApp(page, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => window.tuckleaf?.store.is_ready);
}

export function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

export async function openSettingsRow(page, label) {
  await openTab(page, 'Settings');
  await getRow(page, label).click();
}

export function setForeground(page, isForeground) {
  return page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

export function setFlag(page, name, value) {
  return page.evaluate(
    flag => localStorage.setItem(`flag:${flag.name}`, flag.value),
    {name, value},
  );
}

/** Stores a folder and its notes directly; returns `{folderId, noteIds}`. */
export function seedFolder(page, folderFields, notes = []) {
  return page.evaluate(
    async seed => {
      const {store} = window.tuckleaf;
      const folderId = await store.folders.createFolder(seed.folderFields);
      const noteIds = [];
      for (const fields of seed.notes) {
        noteIds.push(await store.notes.createNote({folderId, ...fields}));
      }
      return {folderId, noteIds};
    },
    {folderFields: {...FOLDER_FIELDS, ...folderFields}, notes},
  );
}

export async function chooseFiles(page, button, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}
