import clamp from 'lodash/clamp';
import max from 'lodash/max';
import {BODY_TOO_LARGE_MESSAGE} from '../../body_size';
import {MAX_BODY_BYTES} from '../../limits';
import {UserError} from '../../user_error';
import {findElements, getText} from './tree';

const EMPTY_CELL = '<td><p></p></td>';
const MAX_CELL_COUNT = MAX_BODY_BYTES / EMPTY_CELL.length;
const MAX_COLUMN_SPAN = 100;

const isCell = ({name}) => name === 'td' || name === 'th';
const isCaption = ({name}) => name === 'caption';

export function getCaptions(table) {
  return table.children.filter(isCaption);
}

function getRows(table) {
  return findElements(table, child => child.name === 'tr' || isCaption(child))
    .filter(row => !isCaption(row))
    .map(row => findElements(row, isCell));
}

function countCharacters(elements) {
  return elements.map(getText).join('').replace(/\s/g, '').length;
}

/**
 * A table that is nested, has one cell or has text outside its cells is only
 * layout, as in mail and older web pages.
 */
export function isDataTable(table) {
  const cells = getRows(table).flat();
  return (
    cells.length > 1 &&
    findElements(table, ({name}) => name === 'table').length === 0 &&
    countCharacters([table]) ===
      countCharacters([...getCaptions(table), ...cells])
  );
}

function parseSpan(value, maxSpan) {
  return clamp(Number.parseInt(value, 10) || 1, 1, maxSpan);
}

/** Splits merged cells, leaving their content in the first one. */
function buildGrid(rows, convertCell) {
  const grid = rows.map(() => []);
  for (const [rowIndex, cells] of rows.entries()) {
    let columnIndex = 0;
    for (const cell of cells) {
      while (grid[rowIndex][columnIndex]) {
        columnIndex += 1;
      }
      const {colspan, rowspan} = cell.attributes;
      const endIndex = columnIndex + parseSpan(colspan, MAX_COLUMN_SPAN);
      if (endIndex * rows.length > MAX_CELL_COUNT) {
        throw new UserError(BODY_TOO_LARGE_MESSAGE);
      }
      const rowSpan = parseSpan(rowspan, rows.length);
      for (const row of grid.slice(rowIndex, rowIndex + rowSpan)) {
        row.length = Math.max(row.length, endIndex);
        row.fill(EMPTY_CELL, columnIndex, endIndex);
      }
      grid[rowIndex][columnIndex] =
        `<${cell.name}>${convertCell(cell) || '<p></p>'}</${cell.name}>`;
    }
  }
  return grid;
}

/** `convertCell` returns the note HTML of a cell's content. */
export function convertTable(table, convertCell) {
  const grid = buildGrid(getRows(table), convertCell);
  const columnCount = max(grid.map(row => row.length));
  const rowsHtml = grid
    .filter(row => row.length > 0)
    .map(row =>
      Array.from({length: columnCount}, (_, index) => row[index] ?? EMPTY_CELL),
    )
    .map(cells => `<tr>${cells.join('')}</tr>`);
  return `<table><tbody>${rowsHtml.join('')}</tbody></table>`;
}
