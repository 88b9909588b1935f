// Converts a foreign tree to note HTML. The context's `scope` is 'body', 'quote',
// 'code' or 'nested' (an item or a cell). A block that the scope cannot hold
// becomes paragraphs.
import {escapeText} from 'entities/escape';
import {BlockWriter} from './block_writer';
import {
  isListElement,
  isWordListItem,
  isWordMarker,
  readListItem,
  readWordListItem,
  startList,
} from './lists';
import {splitIntoRuns} from './runs';
import {convertTable, getCaptions, isDataTable} from './tables';
import {resolveFormat} from './text_format';
import {getText, isText} from './tree';

const BLOCK_TAG_PATTERN =
  /^(address|article|aside|blockquote|body|caption|center|d[dlt]|details|div|fieldset|figcaption|figure|footer|form|h[1-6r]|header|html|legend|li|main|nav|[ou]l|p|pre|section|summary|table|t[dhr])$/;

function isCodeBlock({name, style}) {
  return (
    name === 'pre' ||
    // Code editors copy a preformatted, monospaced <div>.
    (style['white-space'] === 'pre' && /monospace/.test(style['font-family']))
  );
}

function visitChildren(element, context) {
  element.children.forEach(child => visitNode(child, context));
}

function convertChildren(element, context, scope) {
  const writer = new BlockWriter();
  visitChildren(element, {...context, writer, scope, list: null});
  writer.endParagraph();
  return writer;
}

function visitTextBlock(element, context) {
  const {writer, scope} = context;
  const level = element.name.match(/^h([1-6])$/)?.[1];
  const headingFormat =
    scope === 'nested'
      ? {isBold: true}
      : {headingTag: `h${Math.min(level, 3)}`};
  const format = {...context.format, ...(level && headingFormat)};
  const initialBlockCount = writer.blockCount;
  visitChildren(element, {...context, format});
  writer.endParagraph();
  if (element.name === 'p' && writer.blockCount === initialBlockCount) {
    writer.addBlock('<p></p>');
  }
}

function visitListItem(element, context, item) {
  const {headingTag, ...format} = context.format;
  const itemContext = {
    ...context,
    format: {...format, isChecked: item.checked},
  };
  const html = convertChildren(element, itemContext, 'nested').toHtml();
  context.writer.addBlock({...item, html});
}

function visitTable(element, context) {
  getCaptions(element).forEach(caption => visitNode(caption, context));
  context.writer.addBlock(
    convertTable(element, cell => {
      const format = resolveFormat(cell, {}, true);
      return convertChildren(cell, {...context, format}, 'nested').toHtml();
    }),
  );
}

function visitBlock(element, context) {
  const {name} = element;
  const {writer, scope, list} = context;
  if (scope === 'code') {
    visitTextBlock(element, context);
  } else if (isListElement(element)) {
    visitTextBlock(element, {...context, list: startList(element, list)});
  } else if (name === 'li') {
    const item = readListItem(element, list ?? startList(element));
    visitListItem(element, context, item);
  } else if (isWordListItem(element)) {
    visitListItem(element, context, readWordListItem(element));
  } else if (scope === 'nested') {
    visitTextBlock(element, context);
  } else if (name === 'hr') {
    writer.addBlock('<hr>');
  } else if (name === 'blockquote') {
    const html = convertChildren(element, context, 'quote').toHtml();
    writer.addBlock(html && `<blockquote>${html}</blockquote>`);
  } else if (isCodeBlock(element)) {
    const code = convertChildren(element, context, 'code').lines.join('\n');
    writer.addBlock(`<pre><code>${escapeText(code)}</code></pre>`);
  } else if (name === 'table' && scope === 'body' && isDataTable(element)) {
    visitTable(element, context);
  } else {
    visitTextBlock(element, context);
  }
}

function visitInline(element, context) {
  const {writer, format, unusedAttachmentIds, pendingAttachmentIds} = context;
  const attachmentId = element.attributes['data-attachment-id'];
  if (element.name === 'br') {
    writer.addRuns([{text: '\n', format}]);
  } else if (element.name === 'img') {
    if (unusedAttachmentIds.delete(attachmentId)) {
      pendingAttachmentIds.push(attachmentId);
    }
  } else if (!isWordMarker(element)) {
    visitChildren(element, context);
  } else if (format.headingTag) {
    writer.addRuns(splitIntoRuns(`${getText(element).trim()} `, format));
  }
}

function visitNode(node, context) {
  const {writer} = context;
  if (isText(node)) {
    writer.addRuns(splitIntoRuns(node, context.format));
    return;
  }
  const isBlock = BLOCK_TAG_PATTERN.test(node.name);
  const format = resolveFormat(node, context.format, isBlock);
  if (isBlock) {
    writer.endParagraph();
    visitBlock(node, {...context, format});
  } else {
    visitInline(node, {...context, format});
  }
  // Pictures are top-level blocks, so a nested one follows its container.
  if (context.scope === 'body') {
    for (const attachmentId of context.pendingAttachmentIds.splice(0)) {
      writer.addBlock(`<img data-attachment-id="${attachmentId}">`);
    }
  }
}

export function convertTree(root, attachmentIds) {
  const context = {
    format: {},
    unusedAttachmentIds: new Set(
      [...attachmentIds].filter(id => /^[\w-]+$/.test(id)),
    ),
    pendingAttachmentIds: [],
  };
  const html = convertChildren(root, context, 'body').toHtml();
  return html === '<p></p>' ? '' : html;
}
