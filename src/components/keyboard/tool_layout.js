import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import {TOUCH_TARGET} from '../../theme/tokens';

const WIDE_ROW = [
  'attach',
  'format',
  'bold',
  'italic',
  'underline',
  'strike',
  'textColor',
  'highlight',
  'bulletList',
  'orderedList',
  'taskList',
  'quote',
  'link',
  'cut',
  'copy',
  'paste',
];
const NARROW_ROW = [
  'attach',
  'format',
  'bold',
  'italic',
  'underline',
  'textColor',
  'bulletList',
  'taskList',
];
const SMALLEST_ROW = difference(NARROW_ROW, ['textColor']);

const PANEL_GROUPS = [
  ['heading1', 'heading2', 'heading3'],
  ['strike', 'textColor', 'highlight', 'code', 'link', 'clearFormatting'],
  ['orderedList', 'outdent', 'indent'],
  ['alignLeft', 'alignCenter', 'alignRight'],
  ['quote', 'codeBlock', 'table', 'divider'],
  ['cut', 'copy', 'paste', 'pastePlain'],
];

/** Returns the longest main row that fits. The Format panel has the other tools. */
export function getToolLayout(width) {
  const mainRow =
    [WIDE_ROW, NARROW_ROW].find(row => row.length * TOUCH_TARGET <= width) ??
    SMALLEST_ROW;
  const panelTools = difference(PANEL_GROUPS.flat(), mainRow);
  return {mainRow, panelRows: chunk(panelTools, mainRow.length)};
}
