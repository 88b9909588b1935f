import {parseDocument} from 'htmlparser2';
import {getCheckMarker} from './check_marker';

const CONTAINER_TAGS = new Set('blockquote li ol table tbody ul'.split(' '));
const CELL_SEPARATORS = new Map([
  ['tr', ' | '],
  ['td', ' '],
  ['th', ' '],
]);
const URL_SCHEME_PATTERN = /^[a-z]+:(\/\/)?/i;

function getListMarker({parent, attribs}, index) {
  if (parent.name === 'ol') {
    return `${Number(parent.attribs.start ?? 1) + index}. `;
  }
  return 'data-checked' in attribs ? '' : '• ';
}

function formatLink(text, href = '') {
  const isAddressShown = text.includes(href.replace(URL_SCHEME_PATTERN, ''));
  return isAddressShown ? text : `${text} (${href})`;
}

/** `renderPicture(attachmentId)` returns the text that replaces an `img`. */
export function renderBodyText(bodyHtml, renderPicture) {
  function renderNode(node, index) {
    if (node.type !== 'tag') {
      return node.type === 'text' ? node.data : '';
    }
    const separator = CONTAINER_TAGS.has(node.name)
      ? '\n'
      : (CELL_SEPARATORS.get(node.name) ?? '');
    const text = node.children.map(renderNode).join(separator);
    switch (node.name) {
      case 'a':
        return formatLink(text, node.attribs.href);
      case 'blockquote':
        return text.replace(/^/gm, '> ');
      case 'br':
        return '\n';
      case 'hr':
        return '---';
      case 'img':
        return renderPicture(node.attribs['data-attachment-id']);
      case 'li':
        return getListMarker(node, index) + text.replaceAll('\n', '\n  ');
      default:
        return getCheckMarker(node) + text;
    }
  }

  return parseDocument(bodyHtml).children.map(renderNode).join('\n');
}
