// Converts text from Quick Memo or the add row into note fields.
import trim from 'lodash/trim';
import {findChips, splitAtChips} from './capture_chips';
import {
  buildChecklistHtml,
  convertTextToHtml,
  normalizeText,
  splitItemLines,
  splitLines,
} from './html/text_to_html';
import {splitLongTitle} from './note_titles';
import {getDatePart, getTimePart} from './wall_clock';

const CAPTURE_LINK_PATTERN = /^tuckleaf:\/*(memo|todo)\/?(?:\?(.*))?$/is;

/** Returns the first non-empty line together with the blank lines before it. */
export function getTitleLine(text) {
  const [, blankPrefix, line] = text.match(/^(\s*)(.*)/);
  return blankPrefix + splitLines(line)[0];
}

/** Also removes the separators that the phrases leave at either end. */
function removeChipPhrases(line, chips) {
  const remainder = splitAtChips(line, chips)
    .filter(segment => !segment.isMarked)
    .map(segment => segment.text.trimEnd())
    .join('')
    .trim();
  return chips.length > 0 ? trim(remainder, ',; ') : remainder;
}

/** The first line is the title, and each further line is a sub-item. */
export function buildTodoFields(text, now, ignoredKeys) {
  const titleLine = getTitleLine(text);
  const chips = findChips(titleLine, now, ignoredKeys);
  const getValue = kind => chips.find(chip => chip.kind === kind)?.value;
  const {title, overflow} = splitLongTitle(
    normalizeText(removeChipPhrases(titleLine, chips) || titleLine.trim()),
  );
  const itemTexts = splitItemLines(text.slice(titleLine.length));
  const repeat = getValue('repeat') ?? 'none';
  const dueAt =
    getValue('due') ?? (repeat === 'none' ? null : getDatePart(now));
  return {
    type: 'todo',
    title,
    bodyHtml: convertTextToHtml(overflow) + buildChecklistHtml(itemTexts),
    dueAt,
    alarmAt: dueAt && getTimePart(dueAt) ? dueAt : null,
    repeat,
    priority: getValue('priority') ?? 0,
    tags: chips.filter(chip => chip.kind === 'tag').map(chip => chip.value),
  };
}

/** Also resets the fields that the same draft had while it was a to-do. */
export function buildMemoFields(text) {
  return {
    type: 'quick',
    title: '',
    bodyHtml: convertTextToHtml(text),
    dueAt: null,
    alarmAt: null,
    repeat: 'none',
    priority: 0,
    tags: [],
  };
}

/** Returns `{isTodo, text}`, or null if `url` is not a capture link. */
export function parseCaptureLink(url) {
  const match = url.match(CAPTURE_LINK_PATTERN);
  return (
    match && {
      isTodo: match[1].toLowerCase() === 'todo',
      text: new URLSearchParams(match[2]).get('text') ?? '',
    }
  );
}
