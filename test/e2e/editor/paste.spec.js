import {
  chooseMenuItem,
  dispatchPaste,
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  goBack,
  openNote,
  openSeededNote,
  writeClipboard,
} from '../support/editor';
import {expect, getButton, test} from '../support/fixtures';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test.beforeEach(async ({page}) => {
  await openSeededNote(page);
  await focusBodyEnd(page);
});

test('a paste from Google Docs has only its own bold, and is one undo step', async ({
  page,
}) => {
  await dispatchPaste(page, {
    'text/html':
      '<b style="font-weight:normal"><p>red<br>green</p><p><span style="font-weight:700">blue</span></p></b>',
  });
  await expectBodyHtml(page, '<p>red<br>green</p><p><strong>blue</strong></p>');
  await getButton(page, 'Undo').click();
  await expectBodyHtml(page, '');
});

test('Word’s list paragraphs become a list, without its picture of them', async ({
  page,
}) => {
  const buildItem = text =>
    `<p style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:Ignore'>·&nbsp;</span><![endif]>${text}<o:p></o:p></p>`;
  await dispatchPaste(page, {
    'text/html': `<style><!-- p.MsoNormal {margin:0cm} --></style>${buildItem('tea')}${buildItem('jam')}`,
    'image/png': 'bytes',
  });
  await expectBodyHtml(page, '<ul><li><p>tea</p></li><li><p>jam</p></li></ul>');
});

test('black 28 px web text follows a dark note and keeps its link', async ({
  page,
}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await writeClipboard(page, {
    'text/html':
      '<p style="color:#000;background:#fff;font-size:28px">See <a href="https://example.com/">this</a></p>',
  });
  await page.keyboard.press('ControlOrMeta+v');
  await expectBodyHtml(
    page,
    '<p>See <a href="https://example.com/">this</a></p>',
  );
  await expect(getEditor(page).locator('p')).toHaveCSS('font-size', '17px');
  await expect(getEditor(page).locator('p')).toHaveCSS(
    'color',
    'rgb(236, 239, 236)',
  );
});

test('plain text is unchanged after three edited visits', async ({page}) => {
  await writeClipboard(page, {'text/plain': '  a   b\n\n\n<d> & e '});
  await page.keyboard.press('ControlOrMeta+v');
  for (const digit of '123') {
    await goBack(page);
    await openNote(page, 'Plan');
    await focusBodyEnd(page);
    await page.keyboard.type(digit);
  }
  await expectBodyHtml(
    page,
    '<p>  a   b</p><p></p><p></p><p>&lt;d&gt; &amp; e 123</p>',
  );
});

test('20 MB of text is refused, and the note still takes typing', async ({
  page,
}) => {
  await getEditor(page).evaluate(() =>
    navigator.clipboard.writeText('word '.repeat(4 * 2 ** 20)),
  );
  await page.keyboard.press('ControlOrMeta+v');
  await expect(page.getByRole('status')).toContainText('up to 1 MB');
  await page.keyboard.type('fine');
  await expectBodyHtml(page, '<p>fine</p>');
});

test('the toolbar cuts, pastes, and pastes as plain text', async ({page}) => {
  await page.keyboard.type('a');
  await page.keyboard.press('ControlOrMeta+i');
  await page.keyboard.type('b');
  await page.keyboard.press('ControlOrMeta+a');
  await getButton(page, 'Format').click();
  await getButton(page, 'Cut').click();
  await expectBodyHtml(page, '');
  await getButton(page, 'Paste as plain text').click();
  await expectBodyHtml(page, '<p>ab</p>');
  await getButton(page, 'Paste').click();
  await expectBodyHtml(page, '<p>aba<em>b</em></p>');
});

test('pasted scripts, handlers and remote pictures do nothing', async ({
  page,
  baseURL,
}) => {
  const probeUrl = `${baseURL}/probe`;
  const requestedUrls = [];
  page.context().on('request', request => requestedUrls.push(request.url()));
  const script = `parent.didRunScript=true;fetch('${probeUrl}')`;
  await dispatchPaste(page, {
    'text/html': `<script>${script}</script><link rel="stylesheet" href="${probeUrl}"><iframe src="${probeUrl}"></iframe>
      <p onclick="${script}" style="background:url(${probeUrl})"><a href="javascript:${script}">text</a><img src="${probeUrl}" onerror="${script}"></p>`,
  });
  await expectBodyHtml(page, '<p>text</p>');
  await getEditor(page).getByText('text').click();
  await chooseMenuItem(page, 'Read-only');
  await page.getByRole('article').getByText('text').click();
  expect(await page.evaluate(() => window.didRunScript)).toBeUndefined();
  expect(requestedUrls).not.toContain(probeUrl);
});

test('the page’s policy blocks the network and inline handlers', async ({
  page,
  baseURL,
  consoleErrors,
}) => {
  const blockedDirectives = await getEditor(page).evaluate(async (_, url) => {
    const waitForViolation = () =>
      new Promise(resolve =>
        document.addEventListener('securitypolicyviolation', event =>
          resolve(event.effectiveDirective),
        ),
      );
    fetch(url).catch(() => {});
    const fetchDirective = await waitForViolation();
    document.body.setAttribute('onclick', 'parent.didRunScript = true');
    document.body.click();
    return [fetchDirective, await waitForViolation()];
  }, baseURL);
  expect(blockedDirectives).toEqual(['connect-src', 'script-src-attr']);
  expect(consoleErrors.splice(0).join()).toContain('Content Security Policy');
});
