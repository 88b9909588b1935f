import {readFile} from 'node:fs/promises';
import PostalMime from 'postal-mime';
import {chooseMenuItem, openNote} from './support/editor';
import {expect, getButton, test} from './support/fixtures';
import {openSeededFolder} from './support/lists';
import {attachPhotos, getPictures} from './support/media';
import {createPhoto, getImageSize, readImageBytes} from './support/photos';

const TITLE = 'Market <b>&" 牛奶';
const LINES = [TITLE, '☑\ufe0e Milk', '☐ Eggs & <ham>'];

test.beforeEach(async ({page}) => {
  await openSeededFolder(page, {}, [
    {
      type: 'shopping',
      title: TITLE,
      bodyHtml:
        '<ul data-type="taskList"><li data-checked="true"><p>Milk</p></li><li data-checked="false"><p>Eggs &amp; &lt;ham&gt;</p></li></ul>',
    },
  ]);
  await openNote(page, 'Market');
  await attachPhotos(page, await createPhoto(page));
  await getPictures(page).waitFor();
  await chooseMenuItem(page, 'Share');
});

test('E-mail has the whole note as HTML, and its photo attached', async ({
  page,
  context,
}) => {
  const download = page.waitForEvent('download');
  await getButton(page, 'E-mail').click();
  const mail = await PostalMime.parse(
    await readFile(await (await download).path()),
  );
  expect(mail.subject).toBe(TITLE);
  expect(mail.attachments.map(({content}) => Buffer.from(content))).toEqual([
    await readImageBytes(getPictures(page)),
  ]);
  const mailPage = await context.newPage();
  await mailPage.setContent(mail.html);
  await expect(mailPage.locator('h1, li')).toHaveText(LINES);
});

test('SMS has the whole note as text, and its photo', async ({page}) => {
  await getButton(page, 'SMS').click();
  const message = page.getByRole('dialog', {name: 'Text message'});
  await expect(message).toContainText(`${LINES.join(' ')} [Photo 1]`);
  expect(await getImageSize(message.getByRole('img'))).toEqual([400, 200]);
});

test('Print has the whole note and its photo', async ({page}) => {
  // Headless Chromium has no print dialog, but announces what it would print.
  await page.addInitScript(() =>
    window.addEventListener('beforeprint', () => {
      window.top.printedPage = {
        lines: [...document.querySelectorAll('h1, li')].map(
          element => element.textContent,
        ),
        imageWidths: [...document.images].map(image => image.naturalWidth),
      };
    }),
  );
  await getButton(page, 'Print').click();
  await expect
    .poll(() => page.evaluate(() => window.printedPage))
    .toEqual({lines: LINES, imageWidths: [400]});
});

test('E-mail shows "No connection" while offline', async ({page, context}) => {
  await context.setOffline(true);
  await getButton(page, 'E-mail').click();
  await expect(page.getByText('No connection')).toBeVisible();
});
