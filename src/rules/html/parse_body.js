import {Parser} from 'htmlparser2';

const TEXT_BLOCK_TAGS = new Set(['p', 'h1', 'h2', 'h3', 'pre']);

/**
 * Extracts the text, checkable items and picture ids of a note's own HTML.
 * Each block is `{text, checked}`; `checked` is null outside a check list.
 */
export function parseBody(bodyHtml) {
  const blocks = [];
  const attachmentIds = [];
  let block = {text: '', checked: null};

  const parser = new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'br') {
        block.text += '\n';
      } else if (tagName === 'li' && 'data-checked' in attributes) {
        block.checked = attributes['data-checked'] === 'true';
      } else if (tagName === 'img') {
        attachmentIds.push(attributes['data-attachment-id']);
      }
    },
    ontext(text) {
      block.text += text;
    },
    onclosetag(tagName) {
      if (TEXT_BLOCK_TAGS.has(tagName)) {
        blocks.push(block);
        block = {text: '', checked: null};
      }
    },
  });
  parser.end(bodyHtml);

  return {
    blocks,
    attachmentIds,
    items: blocks.filter(({text, checked}) => checked !== null && text.trim()),
    plainText: blocks.map(({text}) => text).join('\n'),
  };
}
