import {DomUtils, parseDocument} from 'htmlparser2';

const LIST_START_TAG = '<ul data-type="taskList">';

const isParagraph = block => block?.name === 'p';
const isBlankLine = block =>
  isParagraph(block) && DomUtils.textContent(block).trim() === '';

/**
 * Makes a checkable item of each top-level paragraph, and drops blank ones.
 * A body that already has a check list is returned unchanged.
 */
export function convertLinesToItems(bodyHtml) {
  if (bodyHtml.includes(LIST_START_TAG)) {
    return bodyHtml;
  }
  const blocks = parseDocument(bodyHtml, {
    withStartIndices: true,
    withEndIndices: true,
  }).children.filter(block => !isBlankLine(block));

  function convertBlock(block, index) {
    const html = bodyHtml.slice(block.startIndex, block.endIndex + 1);
    if (!isParagraph(block)) {
      return html;
    }
    const listStart = isParagraph(blocks[index - 1]) ? '' : LIST_START_TAG;
    const listEnd = isParagraph(blocks[index + 1]) ? '' : '</ul>';
    return `${listStart}<li data-checked="false">${html}</li>${listEnd}`;
  }
  return blocks.map(convertBlock).join('');
}
