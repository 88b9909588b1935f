import {test as base, expect} from '@playwright/test';
import {openApp} from './app';

export {expect};
export * from './app';
export * from './locators';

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
