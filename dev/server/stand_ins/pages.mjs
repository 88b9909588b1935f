import {escapeUTF8 as escapeHtml} from 'entities';
import {FAULT_LABELS} from './faults.mjs';

const STYLE = `
  :root {color-scheme: light dark}
  body {max-width: 720px; margin: auto; padding: 16px; font: 16px/1.4 system-ui}
  form, label {display: grid; gap: 8px; margin-block: 8px}
  input, select, textarea, button {min-width: 0; padding: 10px; font: inherit}
  iframe {box-sizing: border-box; width: 100%; height: 280px; background: white}`;

function renderPage(title, bodyHtml) {
  return `<!doctype html><html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,"><style>${STYLE}</style>
    <title>${escapeHtml(title)}</title><h1>${escapeHtml(title)}</h1>${bodyHtml}`;
}

/** The form posts to its own URL, which keeps the OAuth query parameters. */
export function renderConsentPage(serviceName) {
  return renderPage(
    `${serviceName} stand-in`,
    `<p>Tuckleaf asks to store notes in your account. Any name will do.</p>
    <form method="post">
      <label>Account <input name="account" value="me@example.com" required></label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>`,
  );
}

export function renderIndexPage(serviceName, accountLinks) {
  const items = accountLinks.map(
    ({name, url}) => `<li><a href="${url}">${escapeHtml(name)}</a>`,
  );
  return renderPage(
    `${serviceName} stand-in`,
    `<p>Accounts appear here once they are connected in Cloud Sync.</p>
    <ul>${items.join('')}</ul>`,
  );
}

function renderDocument(accountUrl, {id, title, content, isTrashed}) {
  return `<section aria-label="${escapeHtml(title)}">
    <h2>${escapeHtml(title)}${isTrashed ? ' (in the trash)' : ''}</h2>
    <iframe title="Document" sandbox="allow-scripts" srcdoc="${escapeHtml(content)}"></iframe>
    <form method="post" action="${accountUrl}/documents/${id}">
      <label>Source <textarea name="content" rows="5">${escapeHtml(content)}</textarea></label>
      <p><button>Save</button>
      <button formaction="${accountUrl}/documents/${id}/trash">Move to the trash</button>
      <button formaction="${accountUrl}/documents/${id}/purge">Delete forever</button>
    </form></section>`;
}

export function renderAccountPage(accountUrl, {name, fault}, documents) {
  const faultOptions = Object.entries(FAULT_LABELS).map(
    ([kind, label]) =>
      `<option value="${kind}" ${kind === fault.kind ? 'selected' : ''}>${label}`,
  );
  return renderPage(
    name,
    `<form method="post" action="${accountUrl}/fault">
      <label>Fault <select name="kind">${faultOptions.join('')}</select></label>
      <label>Only for the title <input name="title" value="${escapeHtml(fault.title ?? '')}"></label>
      <p><button>Apply</button>
      <button formaction="${accountUrl}/revoke">Revoke Tuckleaf’s access</button>
    </form>
    ${documents.map(document => renderDocument(accountUrl, document)).join('')}`,
  );
}
