import {escapeText} from 'entities/escape';

// XML, and therefore xmldom and ENML, cannot represent these characters.
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t]/gu;

const LIST_MARKER_PATTERN = /^\s*(?:[-*•]\s+)?(?:(?:\[ ?\]|☐)\s*)?/;

export function splitLines(text) {
  return text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);
}

/** Returns the non-blank lines of `text` without their bullets or empty boxes. */
export function splitItemLines(text) {
  return splitLines(text)
    .map(line => line.replace(LIST_MARKER_PATTERN, '').trim())
    .filter(Boolean);
}

/** Converts line breaks to "\n" and removes the other control characters. */
export function normalizeText(text) {
  return splitLines(text)
    .map(line => line.replace(CONTROL_CHARACTER_PATTERN, ''))
    .join('\n');
}

function buildParagraph(line) {
  return `<p>${escapeText(normalizeText(line))}</p>`;
}

export function convertTextToHtml(text) {
  return text ? splitLines(text).map(buildParagraph).join('') : '';
}

export function buildChecklistHtml(itemTexts) {
  const itemsHtml = itemTexts
    .map(text => `<li data-checked="false">${buildParagraph(text)}</li>`)
    .join('');
  return itemsHtml && `<ul data-type="taskList">${itemsHtml}</ul>`;
}
