import {
  ACCOUNT_PASSWORD,
  createHandle,
} from '../server/support/credentials.mjs';
import {
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  openNote,
} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  openApp,
  openSettingsRow,
  seedFolder,
  setFlag,
  test,
} from './support/fixtures';
import {
  createRecipient,
  openSignedIn,
  transferOpenNote,
} from './support/transfer';

async function openTripNote(page) {
  await seedFolder(page, {name: 'Work'}, [
    {title: 'Trip', bodyHtml: '<p>Pack the tent</p>'},
  ]);
  await getFolderCard(page, 'Work').click();
  await openNote(page, 'Trip');
}

const getField = (page, name) => page.getByLabel(name, {exact: true});

/** Chromium logs each refused request as a console error. */
function expectRefusals(consoleErrors, statuses) {
  expect(consoleErrors.splice(0)).toEqual(
    statuses.map(status => expect.stringContaining(`status of ${status}`)),
  );
}

test('acceptance 11: a transferred note is imported from the recipient’s Inbox', async ({
  page,
  context,
}) => {
  const senderHandle = await openSignedIn(page);
  await openTripNote(page);

  const recipientHandle = createHandle();
  const recipientPage = await context.newPage();
  await openApp(recipientPage, '/?device=second');
  await seedFolder(recipientPage, {name: 'Shared'});
  await openSettingsRow(recipientPage, 'Transfer');
  await recipientPage.getByRole('tab', {name: 'New account'}).click();
  await getField(recipientPage, 'Handle').fill(recipientHandle);
  await getField(recipientPage, 'Password').fill(ACCOUNT_PASSWORD);
  await getField(recipientPage, 'Repeat password').fill(ACCOUNT_PASSWORD);
  await getButton(recipientPage, 'Create account').click();
  await expect(getButton(recipientPage, 'Sign out')).toBeVisible();

  await transferOpenNote(page, ` @${recipientHandle.toUpperCase()} `);
  await expect(page.getByText(`Sent to ${recipientHandle}`)).toBeVisible();

  await openApp(recipientPage, '/?device=second');
  await getButton(recipientPage, 'Inbox, 1 note').click();
  await expect(recipientPage.getByText(`From ${senderHandle}`)).toBeVisible();
  await getButton(recipientPage, 'Import Trip').click();
  await recipientPage.getByRole('radio', {name: 'Shared'}).click();
  await expect(recipientPage.getByText('Nothing waiting')).toBeVisible();
  await getButton(recipientPage, 'Back').click();
  await getFolderCard(recipientPage, 'Shared').click();
  await openNote(recipientPage, 'Trip');
  await expect(getEditor(recipientPage)).toContainText('Pack the tent');
});

test('a transfer whose reply was lost is retried at launch and arrives once', async ({
  page,
  request,
}) => {
  const recipient = await createRecipient(request);
  await openSignedIn(page);
  await openTripNote(page);
  await setFlag(page, 'backendFault', 'lost-reply');
  await transferOpenNote(page, recipient.handle);
  await getButton(page, 'Retry').click();
  await expect.poll(recipient.listInboxTitles).toEqual(['Trip']);
  await expect(page.getByText('No connection')).toBeVisible();

  await setFlag(page, 'backendFault', 'succeed');
  const retryResponse = page.waitForResponse('/api/transfers');
  await openApp(page);
  expect((await retryResponse).status()).toBe(200);
  expect(await recipient.listInboxTitles()).toEqual(['Trip']);
});

test('editing continues while a transfer times out, and a tap retries it', async ({
  page,
  request,
}) => {
  const recipient = await createRecipient(request);
  await openSignedIn(page);
  await openTripNote(page);
  await setFlag(page, 'backendFault', 'timeout');
  await transferOpenNote(page, recipient.handle);
  for (const name of ['Transfer to user', 'Share']) {
    await getButton(page, 'Close')
      .last()
      .click({position: {x: 9, y: 200}});
    await expect(getHeading(page, name)).toBeHidden();
  }
  await focusBodyEnd(page);
  await page.keyboard.type(' too');
  await expectBodyHtml(page, '<p>Pack the tent too</p>');
  await getButton(page, 'Back').click();

  await openSettingsRow(page, 'Transfer');
  await expect(page.getByText('No connection', {exact: true})).toBeVisible();
  await setFlag(page, 'backendFault', 'succeed');
  await getButton(page, `Retry: “Trip” to ${recipient.handle}`).click();
  await expect.poll(recipient.listInboxTitles).toEqual(['Trip']);
});

test('an unknown handle is refused beside the field', async ({
  page,
  consoleErrors,
}) => {
  await openSignedIn(page);
  await openTripNote(page);
  await transferOpenNote(page, 'Nobody');
  await expect(page.getByRole('alert')).toHaveText(
    'No one has the handle “nobody”.',
  );
  expectRefusals(consoleErrors, [404]);
});

test('an unreachable Inbox says so and can be tried again', async ({page}) => {
  await openSignedIn(page);
  await setFlag(page, 'backendFault', 'network-error');
  await getButton(page, 'Inbox').click();
  await expect(page.getByText('Can’t check your Inbox')).toBeVisible();
  await setFlag(page, 'backendFault', 'succeed');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Nothing waiting')).toBeVisible();
});

test('signing in again needs the right password', async ({
  page,
  consoleErrors,
}) => {
  const handle = await openSignedIn(page);
  await openSettingsRow(page, 'Transfer');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getField(page, 'Handle').fill(handle);
  await getField(page, 'Password').fill('a guess');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That password is wrong.');
  await getField(page, 'Password').fill(ACCOUNT_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Delete account')).toBeVisible();
  expectRefusals(consoleErrors, [403]);
});

test('deleting the account removes it from the server', async ({
  page,
  request,
}) => {
  const handle = await openSignedIn(page);
  await openSettingsRow(page, 'Transfer');
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(ACCOUNT_PASSWORD);
  await getButton(page, 'Delete forever').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const response = await request.post('/api/session', {
    data: {handle, password: ACCOUNT_PASSWORD},
  });
  expect(response.status()).toBe(404);
});
