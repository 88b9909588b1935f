import {
  ACCOUNT_PASSWORD,
  createHandle,
} from '../../server/support/credentials.mjs';
import {getButton, openApp} from './fixtures';

/** Opens the app with a new account on the real server; returns its handle. */
export async function openSignedIn(page, path) {
  const handle = createHandle();
  await openApp(page, path);
  await page.evaluate(
    credentials => window.tuckleaf.store.online.account.signUp(credentials),
    {handle, password: ACCOUNT_PASSWORD},
  );
  return handle;
}

/** Creates a user without a phone; returns `{handle, listInboxTitles}`. */
export async function createRecipient(request) {
  const handle = createHandle();
  const response = await request.post('/api/users', {
    data: {handle, password: ACCOUNT_PASSWORD},
  });
  const headers = {Authorization: `Bearer ${(await response.json()).token}`};
  async function listInboxTitles() {
    const inbox = await request.get('/api/transfers/inbox', {headers});
    return (await inbox.json()).transfers.map(({title}) => title);
  }
  return {handle, listInboxTitles};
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
