import {test as base, expect} from '@playwright/test';

export {expect};

export async function openApp(page, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => window.tuckleaf?.store.is_ready);
}

function collectErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
}

export const test = base.extend({
  /** Every test fails on a console error that it has not removed from here. */
  consoleErrors: [
    async ({context}, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],

  /** Each call starts a browser process on the same on-disk profile. */
  async launchDevice(
    {playwright, launchOptions, consoleErrors},
    provide,
    testInfo,
  ) {
    const contexts = [];
    await provide(async () => {
      const context = await playwright.chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        launchOptions,
      );
      contexts.push(context);
      collectErrors(context, consoleErrors);
      const page = await context.newPage();
      await openApp(page);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

/** Sends SIGKILL to the browser of a page that launchDevice returned. */
export async function killDevice(page) {
  const context = page.context();
  const session = await context.browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  process.kill(-processInfo.find(({type}) => type === 'browser').id, 'SIGKILL');
  await closed;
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
      const folderId = await store.folders.createFolder({
        color: '#2F6BD0',
        icon: 'folder',
        ...seed.folderFields,
      });
      const noteIds = [];
      for (const fields of seed.notes) {
        noteIds.push(await store.notes.createNote({folderId, ...fields}));
      }
      return {folderId, noteIds};
    },
    {folderFields, notes},
  );
}

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function getFolderCard(page, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}, `)});
}
