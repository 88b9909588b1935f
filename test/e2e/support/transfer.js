import {randomUUID} from 'node:crypto';
import {getButton, openApp, openTab} from './fixtures';

export const PASSWORD = 'long enough';

export function createHandle() {
  return `user-${randomUUID().slice(0, 8)}`;
}

/** Opens the app with a new account on the real server; returns its handle. */
export async function openSignedIn(page, path) {
  const handle = createHandle();
  await openApp(page, path);
  await page.evaluate(
    credentials => window.tuckleaf.store.online.account.signUp(credentials),
    {handle, password: PASSWORD},
  );
  return handle;
}

/** Creates a user without a phone; returns `{handle, listInboxTitles}`. */
export async function createRecipient(request) {
  const handle = createHandle();
  const response = await request.post('/api/users', {
    data: {handle, password: PASSWORD},
  });
  const headers = {Authorization: `Bearer ${(await response.json()).token}`};
  async function listInboxTitles() {
    const inbox = await request.get('/api/transfers/inbox', {headers});
    return (await inbox.json()).transfers.map(({title}) => title);
  }
  return {handle, listInboxTitles};
}

export async function openSettingsRow(page, label) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${label}`)).click();
}

/** Sends the open note from its Share sheet. */
export async function transferOpenNote(page, handle) {
  for (const name of ['More', 'Share', 'Transfer to user']) {
    await getButton(page, name).click();
  }
  await page.getByLabel('Recipient’s handle').fill(handle);
  await getButton(page, 'Send').click();
}

/** Connects `accountName` at a stand-in, from the Cloud Sync screen. */
export async function connectTarget(page, targetLabel, accountName) {
  await getButton(page, `Connect ${targetLabel}`).click();
  const consentPage = page.frameLocator('iframe[title="Consent page"]');
  await consentPage.getByLabel('Account').fill(accountName);
  await getButton(consentPage, 'Allow').click();
}

export function getFolderSwitch(page, name) {
  return page.getByRole('switch', {name: new RegExp(`^${name}`)});
}
