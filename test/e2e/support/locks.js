import {getTitle, openNote} from './editor';
import {
  expect,
  getButton,
  getFolderCard,
  seedFolder,
  setForeground,
} from './fixtures';

export const PASSCODE = '1234';
export const SECRET_WORD = 'quokkaberry';

/** `scope` is a folder id or 'app'. A folder locks; the app stays unlocked. */
export function seedPasscode(page, scope, passcode = PASSCODE) {
  return page.evaluate(
    args => window.tuckleaf.store.locks.setPasscode(...args),
    [scope, passcode],
  );
}

function buildSecretNote({today, timestamp}) {
  return {
    type: 'todo',
    title: `Title ${SECRET_WORD}`,
    bodyHtml: `<p>Body ${SECRET_WORD}</p><ul data-type="taskList"><li data-checked="false"><p>Item ${SECRET_WORD}</p></li></ul>`,
    tags: [SECRET_WORD],
    dueAt: today,
    versions: [
      {
        createdAt: timestamp - 3600000,
        title: `Earlier title ${SECRET_WORD}`,
        bodyHtml: `<p>Earlier body ${SECRET_WORD}</p>`,
      },
    ],
  };
}

/**
 * Stores a locked folder "Diary". Its first note is due today and has
 * SECRET_WORD in its title, body, item, tag and earlier version.
 */
export async function seedLockedFolder(page, extraNotes = [], folderFields) {
  const pageTime = await page.evaluate(() => ({
    today: window.tuckleaf.store.app.today,
    timestamp: Date.now(),
  }));
  const seeded = await seedFolder(
    page,
    {name: 'Diary', color: '#7C3663', ...folderFields},
    [buildSecretNote(pageTime), ...extraNotes],
  );
  await seedPasscode(page, seeded.folderId);
  return seeded;
}

export function getPasscodeInput(page) {
  return page.getByRole('textbox', {name: /^Passcode, \d of 4 digits$/}).last();
}

/** Presses the digits on the topmost keypad. */
export async function enterPasscode(page, passcode = PASSCODE) {
  for (const digit of passcode) {
    await getButton(page, digit).last().click();
  }
}

/** Unlocks the folder of seedLockedFolder from Home, and opens its first note. */
export async function openSecretNote(page) {
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page);
  await openNote(page, `Title ${SECRET_WORD}`);
  await expect(getTitle(page)).toContainText(SECRET_WORD);
}

export async function chooseNewPasscode(page, passcode = PASSCODE) {
  await page
    .getByText(/^Choose a .*passcode/)
    .last()
    .waitFor();
  await enterPasscode(page, passcode);
  await page.getByText('Enter it once more').waitFor();
  await enterPasscode(page, passcode);
}

export async function suspendAndResumeApp(page) {
  await setForeground(page, false);
  await setForeground(page, true);
}

/** Runs in the page. Returns the paths of the store values that have `word`. */
function findInStores(word) {
  const visited = new Set();
  function findPaths(value, path) {
    if (typeof value === 'string') {
      return value.toLowerCase().includes(word) ? [path] : [];
    }
    const isTraversable =
      typeof value === 'object' &&
      value !== null &&
      !ArrayBuffer.isView(value) &&
      !(value instanceof EventTarget);
    if (!isTraversable || visited.has(value)) {
      return [];
    }
    visited.add(value);
    const isCollection = Symbol.iterator in value;
    return Object.entries(isCollection ? [...value] : value).flatMap(
      ([key, child]) => findPaths(child, `${path}.${key}`),
    );
  }
  return findPaths(window.tuckleaf.store, 'store');
}

/** Runs in a frame. Returns its markup and the values of its fields. */
function readFrame() {
  const fields = [...document.querySelectorAll('input, textarea')];
  return [document.documentElement.outerHTML, ...fields.map(({value}) => value)]
    .join()
    .toLowerCase();
}

/** Lists where `word` occurs in the frames, the stores and the console. */
export async function findLeaks(page, word = SECRET_WORD) {
  const leaks = await page.evaluate(findInStores, word);
  for (const frame of page.frames()) {
    if ((await frame.evaluate(readFrame)).includes(word)) {
      leaks.push(frame.parentFrame() ? 'frame' : 'page');
    }
  }
  const messages = await page.consoleMessages();
  if (messages.some(message => message.text().toLowerCase().includes(word))) {
    leaks.push('console');
  }
  return leaks;
}

/** Retries, because the editor stores its last change before it is emptied. */
export function expectNoLeak(page, word) {
  return expect(async () => {
    expect(await findLeaks(page, word)).toEqual([]);
  }).toPass({timeout: 5000});
}
