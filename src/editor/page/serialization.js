import {DOMParser, DOMSerializer, Fragment} from '@tiptap/pm/model';
import {buildChecklistHtml} from '../../rules/html/text_to_html';
import {isListNote} from './checklist';

// Nodes are immutable, so an edit serializes only the nodes that it replaced.
const htmlCache = new WeakMap();

function renderNode(node) {
  return DOMSerializer.fromSchema(node.type.schema).serializeNode(node)
    .outerHTML;
}

function renderContainer(node) {
  const shell = renderNode(node.copy());
  const index = shell.indexOf('</');
  return (
    shell.slice(0, index) + serializeNodes(node.children) + shell.slice(index)
  );
}

function serializeNode(node) {
  if (!htmlCache.has(node)) {
    const isContainer = !node.isTextblock && !node.isLeaf;
    htmlCache.set(node, isContainer ? renderContainer(node) : renderNode(node));
  }
  return htmlCache.get(node);
}

function serializeNodes(nodes) {
  return nodes.map(serializeNode).join('');
}

/** Returns what the editor shows for a body that is stored as ''. */
function getEmptyBodyHtml(editor) {
  return isListNote(editor) ? buildChecklistHtml(['']) : '<p></p>';
}

export function serializeBody(doc) {
  if (!htmlCache.has(doc)) {
    htmlCache.set(doc, serializeNodes(doc.children.slice(1)));
  }
  return htmlCache.get(doc);
}

export function serializeNote(editor) {
  const {doc} = editor.state;
  const bodyHtml = serializeBody(doc);
  return {
    title: doc.firstChild.textContent,
    bodyHtml: bodyHtml === getEmptyBodyHtml(editor) ? '' : bodyHtml,
  };
}

/** Returns the plain text of a fragment or an array of nodes. */
export function serializeText(nodes) {
  const fragment = Fragment.from(nodes);
  return fragment.textBetween(0, fragment.size, '\n', leaf =>
    leaf.isInline ? '\n' : '',
  );
}

/** Returns the top-level nodes of `noteHtml`, which must already be clean. */
export function parseBlocks(schema, noteHtml) {
  // A template's content is inert: it runs no script and loads no resource.
  const template = document.createElement('template');
  template.innerHTML = `<header></header>${noteHtml}`;
  return DOMParser.fromSchema(schema)
    .parse(template.content, {preserveWhitespace: 'full'})
    .children.slice(1);
}

export function parseNote(editor, {title, bodyHtml}) {
  const {schema} = editor;
  return schema.node('doc', null, [
    schema.node('title', null, title ? schema.text(title) : null),
    ...parseBlocks(schema, bodyHtml || getEmptyBodyHtml(editor)),
  ]);
}
