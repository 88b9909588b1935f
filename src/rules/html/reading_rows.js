// Prepares a body for Read-only, which draws only the rows near the screen.
import {DOMParser, onErrorStopParsing, XMLSerializer} from '@xmldom/xmldom';
import {findLinks} from '../text_links';

function parseElement(html) {
  return new DOMParser({onError: onErrorStopParsing}).parseFromString(
    html,
    'text/html',
  ).documentElement;
}

const serialize = node => new XMLSerializer().serializeToString(node);

/** Gives each item a list of its own, so that a long list is many rows. */
function splitList(list) {
  const start = Number(list.getAttribute('start') ?? 1);
  return Array.from(list.childNodes, (item, index) => {
    const row = list.cloneNode(false);
    row.setAttribute('start', String(start + index));
    row.appendChild(item.cloneNode(true));
    return row;
  });
}

/** Returns each row's HTML. A checkable item gets its index as `data-index`. */
export function splitIntoRows(bodyHtml) {
  const body = parseElement(`<div>${bodyHtml}</div>`);
  Array.from(body.getElementsByTagName('li'))
    .filter(item => item.hasAttribute('data-checked'))
    .forEach((item, index) => item.setAttribute('data-index', String(index)));
  return Array.from(body.childNodes)
    .flatMap(block =>
      /^[ou]l$/.test(block.nodeName) ? splitList(block) : block,
    )
    .map(serialize);
}

function linkTextNode(textNode, regionCode) {
  for (const {start, end, url} of findLinks(
    textNode.data,
    regionCode,
  ).reverse()) {
    const anchor = textNode.ownerDocument.createElement('a');
    anchor.setAttribute('href', url);
    textNode.splitText(end);
    const linkText = textNode.splitText(start);
    textNode.parentNode.replaceChild(anchor, linkText);
    anchor.appendChild(linkText);
  }
}

function linkDescendants(element, regionCode) {
  for (const child of Array.from(element.childNodes)) {
    if (child.nodeType === child.TEXT_NODE) {
      linkTextNode(child, regionCode);
    } else if (child.nodeName !== 'a') {
      linkDescendants(child, regionCode);
    }
  }
}

/** Makes links of the addresses and phone numbers in a row's text. */
export function addTextLinks(rowHtml, regionCode) {
  const row = parseElement(`<div>${rowHtml}</div>`);
  linkDescendants(row, regionCode);
  return serialize(row);
}
