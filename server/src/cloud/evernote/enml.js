import {createHash} from 'node:crypto';
import {escapeUTF8} from 'entities';
import Evernote from 'evernote';
import {ElementType, parseDocument, Parser} from 'htmlparser2';
import {CloudError} from '../cloud_error.js';

const MAX_DEPTH = 200;
const MAX_MARKUP_LENGTH = Evernote.Limits.EDAM_NOTE_CONTENT_LEN_MAX;

const PROLOGUE =
  '<?xml version="1.0" encoding="UTF-8"?>' +
  '<!DOCTYPE en-note SYSTEM "http://xml.evernote.com/pub/enml2.dtd">';

// An element that is in none of these is replaced by its children.
const ALLOWED_ELEMENTS = new Set(
  `a b blockquote br code div em h1 h2 h3 hr i li ol p pre s small span strong
   table tbody td th thead tr u ul`.split(/\s+/),
);
const RENAMED_ELEMENTS = new Map([
  ['mark', 'span'],
  ['figure', 'div'],
  ['figcaption', 'div'],
]);
const DROPPED_ELEMENTS = new Set(['head', 'title']);

const ATTRIBUTE_RULES = [
  {name: 'style', elements: /./, values: /./},
  {name: 'href', elements: /^a$/, values: /^(https?|mailto|tel):/i},
  {name: 'start', elements: /^ol$/, values: /^\d+$/},
  {name: 'colspan', elements: /^t[dh]$/, values: /^\d+$/},
  {name: 'rowspan', elements: /^t[dh]$/, values: /^\d+$/},
];

const NON_XML_CHARACTERS =
  /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const IMAGE_URL_PREFIX = /^data:(image\/(?:png|jpeg|gif|webp));base64,/;
const TICK_GLYPH = /^[☐☑]\ufe0e?\s?/u;

function escapeXml(text) {
  return escapeUTF8(text.replace(NON_XML_CHARACTERS, ''));
}

function renderAttributes(elementName, attributes) {
  return ATTRIBUTE_RULES.filter(
    ({name, elements, values}) =>
      elements.test(elementName) && values.test(attributes[name] ?? ''),
  )
    .map(({name}) => ` ${name}="${escapeXml(attributes[name])}"`)
    .join('');
}

function renderImage({src = ''}, resourcesByHash) {
  const [prefix, mime] = src.match(IMAGE_URL_PREFIX) ?? [];
  if (!prefix) {
    return '';
  }
  const body = Buffer.from(src.slice(prefix.length), 'base64');
  const bodyHash = createHash('md5').update(body).digest();
  const hash = bodyHash.toString('hex');
  resourcesByHash.set(hash, {mime, data: {body, bodyHash, size: body.length}});
  return `<en-media type="${mime}" hash="${hash}"/>`;
}

/** Puts a checkbox on the first line of a list item, in place of its glyph. */
function addCheckbox(content, isChecked) {
  const [openingTags] = content.match(/^(<(p|div|span)( [^>]*[^/])?>)*/);
  const text = content.slice(openingTags.length).replace(TICK_GLYPH, '');
  return `${openingTags}<en-todo checked="${isChecked}"/>${text}`;
}

function renderChildren(parent, resourcesByHash) {
  return parent.children
    .map(node => renderNode(node, resourcesByHash))
    .join('');
}

function renderNode(node, resourcesByHash) {
  if (node.type === ElementType.Text) {
    return escapeXml(node.data);
  }
  if (node.type !== ElementType.Tag || DROPPED_ELEMENTS.has(node.name)) {
    return '';
  }
  if (node.name === 'img') {
    return renderImage(node.attribs, resourcesByHash);
  }
  const children = renderChildren(node, resourcesByHash);
  const checked = node.attribs['data-checked'];
  const content = checked
    ? addCheckbox(children, checked === 'true')
    : children;
  const name = RENAMED_ELEMENTS.get(node.name) ?? node.name;
  if (!ALLOWED_ELEMENTS.has(name)) {
    return content;
  }
  const startTag = name + renderAttributes(name, node.attribs);
  return content ? `<${startTag}>${content}</${name}>` : `<${startTag}/>`;
}

/** Rejects, without parsing it, markup that Evernote would reject. */
function assertMarkupLength(html) {
  if (html.replace(/<img [^<>]*>/g, '').length > MAX_MARKUP_LENGTH) {
    throw new CloudError(
      'too_large',
      `html exceeds ${MAX_MARKUP_LENGTH} characters without its images`,
    );
  }
}

/** Stops early, because parsing time is quadratic in the nesting depth. */
function assertDepth(html) {
  let depth = 0;
  new Parser({
    onopentagname() {
      depth += 1;
      if (depth > MAX_DEPTH) {
        throw new CloudError('rejected', `html nests over ${MAX_DEPTH} deep`);
      }
    },
    onclosetag() {
      depth -= 1;
    },
  }).end(html);
}

/** Converts HTML with data: images to a note's `{content, resources}`. */
export function convertToEnml(html) {
  assertMarkupLength(html);
  assertDepth(html);
  const resourcesByHash = new Map();
  const body = renderChildren(parseDocument(html), resourcesByHash);
  return {
    content: `${PROLOGUE}<en-note>${body}</en-note>`,
    resources: [...resourcesByHash.values()],
  };
}
