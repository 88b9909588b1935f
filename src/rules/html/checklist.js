import {DOMParser, XMLSerializer} from '@xmldom/xmldom';

/** Calls `updateItems` with the checkable `li` elements, in document order. */
function editItems(bodyHtml, updateItems) {
  if (!bodyHtml.includes('data-checked')) {
    return bodyHtml;
  }
  const {documentElement} = new DOMParser({
    normalizeLineEndings: source => source,
  }).parseFromString(`<div>${bodyHtml}</div>`, 'text/html');
  updateItems(
    Array.from(documentElement.getElementsByTagName('li')).filter(element =>
      element.hasAttribute('data-checked'),
    ),
  );
  const html = new XMLSerializer().serializeToString(documentElement);
  // The serializer escapes ">" in text, so "/>" occurs only in void elements.
  return html
    .slice(html.indexOf('>') + 1, -'</div>'.length)
    .replaceAll('/>', '>');
}

export function setItemChecked(bodyHtml, itemIndex, checked) {
  return editItems(bodyHtml, items =>
    items[itemIndex].setAttribute('data-checked', String(checked)),
  );
}

export function uncheckAllItems(bodyHtml) {
  return editItems(bodyHtml, items =>
    items.forEach(item => item.setAttribute('data-checked', 'false')),
  );
}
