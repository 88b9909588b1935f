// A list item is `{level, isOrdered, number, checked, html}`. Items are flat,
// because Word, Google Docs and Apple Notes do not nest a list inside its item.
import {findElements, getText} from './tree';

const WORD_LEVEL_PATTERN = /\blevel(\d)/;
const ORDERED_MARKER_PATTERN = /^\(?(?:\d+\.)*(\w{1,9})[.)]$/;

export function isListElement({name}) {
  return name === 'ul' || name === 'ol';
}

/** Apple Notes marks a check list only by the bullet of its generated class. */
function getAppleNotesChecked({element, level}) {
  const bullet = element.style['list-style-type'] ?? '';
  if (bullet.includes('✓')) {
    return true;
  }
  const isGenerated = /^ul\d+$/.test(element.attributes.class);
  return isGenerated && level === 0 && bullet === 'circle' ? false : null;
}

function getChecked(element, list) {
  const {attributes} = element;
  const state = attributes['data-checked'] ?? attributes['aria-checked'];
  if (state !== undefined) {
    return state === 'true';
  }
  const [input] = findElements(
    element,
    child => isListElement(child) || child.attributes.type === 'checkbox',
  );
  return input?.name === 'input'
    ? 'checked' in input.attributes
    : getAppleNotesChecked(list);
}

/** `parentList` is the list that directly contains `element`, if there is one. */
export function startList(element, parentList) {
  const start = element.attributes.start ?? '';
  return {
    element,
    level: parentList ? parentList.level + 1 : 0,
    nextNumber: /^\d{1,9}$/.test(start) ? Number(start) : 1,
  };
}

export function readListItem(element, list) {
  const number = list.nextNumber;
  list.nextNumber += 1;
  return {
    level: list.level,
    isOrdered: list.element.name === 'ol',
    number,
    checked: getChecked(element, list),
  };
}

export function isWordMarker({style}) {
  return style['mso-list'] === 'ignore';
}

export function isWordListItem({name, style}) {
  return name === 'p' && WORD_LEVEL_PATTERN.test(style['mso-list']);
}

export function readWordListItem(element) {
  const marker = findElements(element, isWordMarker).map(getText).join('');
  const match = marker.trim().match(ORDERED_MARKER_PATTERN);
  return {
    level: Number(element.style['mso-list'].match(WORD_LEVEL_PATTERN)[1]),
    isOrdered: match !== null,
    number: /^\d+$/.test(match?.[1]) ? Number(match[1]) : null,
    checked: null,
  };
}

function getListType({checked, isOrdered}) {
  if (checked !== null) {
    return 'task';
  }
  return isOrdered ? 'ordered' : 'bullet';
}

function isNextItem(previousItem, item) {
  const type = getListType(item);
  const isInSequence =
    item.number === null || item.number === previousItem.number + 1;
  return (
    type === getListType(previousItem) && (type !== 'ordered' || isInSequence)
  );
}

function getListTags(item) {
  const start = (item.number ?? 1) === 1 ? '' : ` start="${item.number}"`;
  return {
    task: ['<ul data-type="taskList">', '</ul>'],
    ordered: [`<ol${start}>`, '</ol>'],
    bullet: ['<ul>', '</ul>'],
  }[getListType(item)];
}

function openItem({checked, html}) {
  const tag = checked === null ? '<li>' : `<li data-checked="${checked}">`;
  return tag + (html.startsWith('<p') ? html : `<p></p>${html}`);
}

/** Joins HTML strings and list items, nesting consecutive items by level. */
export function joinBlocks(blocks) {
  const openItems = [];
  let html = '';

  function closeLists(shouldClose) {
    while (openItems.length > 0 && shouldClose(openItems.at(-1))) {
      html += `</li>${getListTags(openItems.pop())[1]}`;
    }
  }

  function addItem(item) {
    closeLists(({level}) => level > item.level);
    closeLists(last => last.level === item.level && !isNextItem(last, item));
    if (openItems.at(-1)?.level === item.level) {
      openItems.pop();
      html += '</li>';
    } else {
      html += getListTags(item)[0];
    }
    openItems.push(item);
    html += openItem(item);
  }

  for (const block of blocks) {
    if (typeof block === 'string') {
      closeLists(() => true);
      html += block;
    } else {
      addItem(block);
    }
  }
  closeLists(() => true);
  return html;
}
