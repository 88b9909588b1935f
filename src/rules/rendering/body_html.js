// Mail apps drop style sheets, so every style is inline. The output is also
// well-formed XML.
import {escapeUTF8} from 'entities/escape';
import {parseDocument} from 'htmlparser2';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../../theme/text_colors';
import {LIGHT_THEME} from '../../theme/tokens';
import {isAllowedUrl} from '../link_urls';
import {getCheckMarker} from './check_marker';

const ALIGNMENT_PATTERN = /text-align: ?(center|right|justify)/;
const VOID_TAGS = new Set(['br', 'hr', 'img']);
const CELL_STYLE = `border:1px solid ${LIGHT_THEME.muted};padding:2px 8px;text-align:left;vertical-align:top`;

const TAG_STYLES = new Map([
  ...'a br code em h1 h2 h3 hr li ol s span strong tbody tr u ul'
    .split(' ')
    .map(tagName => [tagName, '']),
  ['p', 'margin:4px 0;white-space:pre-wrap'],
  ['pre', `padding:8px;background:${LIGHT_THEME.sunken};white-space:pre-wrap`],
  [
    'blockquote',
    `margin:8px 0;padding-left:12px;border-left:3px solid ${LIGHT_THEME.muted}`,
  ],
  ['table', 'margin:8px 0;border-collapse:collapse'],
  ['td', CELL_STYLE],
  ['th', CELL_STYLE],
]);

/** Escapes the values of `attributes`, and omits those that are falsy. */
export function buildElement(tagName, attributes, innerHtml) {
  const attributesHtml = Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([name, value]) => ` ${name}="${escapeUTF8(String(value))}"`)
    .join('');
  return VOID_TAGS.has(tagName)
    ? `<${tagName}${attributesHtml}/>`
    : `<${tagName}${attributesHtml}>${innerHtml}</${tagName}>`;
}

function getColorStyle({name, attribs}) {
  const [property, colors] =
    name === 'mark'
      ? ['background-color', HIGHLIGHT_COLORS]
      : ['color', TEXT_COLORS];
  const color = colors.find(({id}) => id === attribs['data-color']);
  return color && `${property}:${color.light}`;
}

function getAttributes(element, tagName) {
  const {attribs} = element;
  const styles = [
    TAG_STYLES.get(tagName),
    getColorStyle(element),
    attribs.style?.match(ALIGNMENT_PATTERN)?.[0],
    attribs['data-type'] === 'taskList' && 'list-style:none;padding-left:16px',
  ];
  return {
    href: isAllowedUrl(attribs.href) && attribs.href,
    'data-checked': attribs['data-checked'],
    start: Number(attribs.start),
    colspan: Number(attribs.colspan),
    rowspan: Number(attribs.rowspan),
    style: styles.filter(Boolean).join(';'),
  };
}

/** `renderPicture(attachmentId)` returns the HTML that replaces an `img`. */
export function renderBodyHtml(bodyHtml, renderPicture) {
  function renderNode(node) {
    if (node.type === 'text') {
      return escapeUTF8(node.data);
    }
    if (node.type !== 'tag') {
      return '';
    }
    if (node.name === 'img') {
      return renderPicture(node.attribs['data-attachment-id']);
    }
    const tagName = node.name === 'mark' ? 'span' : node.name;
    const innerHtml = getCheckMarker(node) + renderChildren(node);
    if (!TAG_STYLES.has(tagName)) {
      return innerHtml;
    }
    // An empty paragraph has no height without a line break.
    const content = innerHtml || (tagName === 'p' ? '<br/>' : '');
    return buildElement(tagName, getAttributes(node, tagName), content);
  }

  const renderChildren = ({children}) => children.map(renderNode).join('');
  return renderChildren(parseDocument(bodyHtml));
}
