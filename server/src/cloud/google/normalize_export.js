import {Parser} from 'htmlparser2';

const REDIRECT_PREFIX = 'https://www.google.com/url?';

function unwrapLink(href) {
  return href.startsWith(REDIRECT_PREFIX)
    ? new URL(href).searchParams.get('q')
    : href;
}

/**
 * Reduces an HTML export to the parts that a person can edit. The head, class
 * names, ids, link signatures and hosted image URLs differ between exports.
 */
export function normalizeExport(html) {
  const tokens = [];
  new Parser({
    onopentag(name, {style, href = '', src = ''}) {
      const imageData = src.startsWith('data:') ? src : '';
      tokens.push([name, style, unwrapLink(href), imageData]);
    },
    ontext(text) {
      tokens.push(text);
    },
    onclosetag(name) {
      if (name === 'head') {
        tokens.length = 0;
      } else {
        tokens.push([name]);
      }
    },
  }).end(html);
  return JSON.stringify(tokens);
}
