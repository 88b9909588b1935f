// A page cannot observe a tuckleaf:// redirect, so the consent page ends at
// /stand-ins/app-link, which posts its own URL to this window.

import {showDialog} from '../dom';

const DIALOG_STYLE =
  'color-scheme:light dark;width:420px;height:460px;padding:0;border:0;border-radius:16px;display:flex;flex-direction:column';
const DIALOG_HTML = `
  <form method="dialog"><button style="margin:8px;padding:12px">Close</button></form>
  <iframe title="Consent page" style="flex:1;width:100%;border:0"></iframe>`;

export const authBrowser = {
  async authorize(url) {
    // The in-memory backend has no consent page.
    if (url.startsWith('tuckleaf:')) {
      return url;
    }
    const dialog = document.createElement('dialog');
    dialog.style.cssText = DIALOG_STYLE;
    dialog.innerHTML = DIALOG_HTML;
    const frame = dialog.querySelector('iframe');
    frame.src = url;

    const handleMessage = ({source, data}) =>
      source === frame.contentWindow && dialog.close(data);
    window.addEventListener('message', handleMessage);
    const redirectUrl = await showDialog(dialog);
    window.removeEventListener('message', handleMessage);
    return redirectUrl || null;
  },
};
