// The entry point of the page that scripts/build_editor.mjs bundles.
import {decodeMessage, encodeMessage} from '../messages';
import {alignPatternBelowTitle} from './appearance';
import {NotePage} from './note_page';
import './page.css';
import './checklist.css';

const page = new NotePage(document.body, (type, fields) =>
  window.ReactNativeWebView.postMessage(encodeMessage(type, fields)),
);

alignPatternBelowTitle(page.editor.view.dom);

// Android dispatches on `document` and iOS on `window`; capturing hears both.
window.addEventListener(
  'message',
  event => page.handleMessage(decodeMessage(event.data)),
  {capture: true},
);
