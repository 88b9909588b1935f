import {setTimeout} from 'node:timers/promises';

export const FAULT_LABELS = {
  none: 'None',
  rate_limit: 'Rate limit',
  storage_full: 'Storage full',
  unavailable: '503 page',
  no_reply: 'No reply',
  slow_write: 'Writes are slow',
  lost_reply: 'Writes apply, but their reply is lost',
  concurrent_edit: 'A document is edited just after it is read',
};

const WRITE_FAULTS = ['storage_full', 'slow_write', 'lost_reply'];
const DEFAULT_DELAY_MS = 12000;

/**
 * Returns the kind of fault that applies to a request. `account.fault` is
 * `{kind}`, and can be limited to one `title` and to `requestCount` requests.
 */
function consumeFault({fault}, {title, isWrite}) {
  const isMatch =
    (isWrite || !WRITE_FAULTS.includes(fault.kind)) &&
    (!fault.title || fault.title === title) &&
    fault.requestCount !== 0;
  if (isMatch && fault.requestCount) {
    fault.requestCount -= 1;
  }
  return isMatch ? fault.kind : 'none';
}

/**
 * Serves one API call under the account's fault. `execute(faultKind)` returns
 * `{status, type, body}`, and handles the faults that its protocol can express.
 */
export async function serveCall(response, account, call, execute) {
  const {document, isWrite, title = document?.title} = call;
  const faultKind = consumeFault(account, {title, isWrite});
  if (faultKind === 'no_reply') {
    return;
  }
  if (faultKind === 'unavailable') {
    response.status(503).send('<html><h1>Service Unavailable</h1></html>');
    return;
  }
  if (faultKind === 'slow_write') {
    await setTimeout(account.fault.delayMs ?? DEFAULT_DELAY_MS);
  }
  const {status = 200, type = 'json', body} = execute(faultKind);
  account.writeCount += Number(isWrite);
  if (faultKind === 'concurrent_edit' && document) {
    const content = document.content.replace('</p>', ' (edited)</p>');
    account.updateDocument(document, {content});
  }
  if (faultKind === 'lost_reply') {
    response.destroy();
  } else {
    response.status(status).type(type).send(body);
  }
}
