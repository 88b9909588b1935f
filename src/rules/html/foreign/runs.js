// A run is `{text, format}`, where "\n" is a line break. A run with
// `isCollapsible` is white space that only formats the HTML source.
import {escapeAttribute, escapeText} from 'entities/escape';
import {normalizeText} from '../text_to_html';

const SCRIPT_SOURCE_CHARACTERS = '0123456789+-−';
const SCRIPT_CHARACTERS = {super: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', sub: '₀₁₂₃₄₅₆₇₈₉₊₋₋'};

/** A note has no superscript or subscript, and 10² must not become 102. */
function applyScript(text, {script}) {
  if (!script || !/^[\d+−-]+$/.test(text)) {
    return text;
  }
  return text.replace(
    /./g,
    character =>
      SCRIPT_CHARACTERS[script][SCRIPT_SOURCE_CHARACTERS.indexOf(character)],
  );
}

export function splitIntoRuns(sourceText, format) {
  // Browsers copy a space beside an element as a lone no-break space.
  const text =
    sourceText === '\u00a0'
      ? ' '
      : applyScript(normalizeText(sourceText), format);
  if (format.isPreformatted || !text.includes('\n')) {
    return text ? [{text, format}] : [];
  }
  const space = {text: ' ', format, isCollapsible: true};
  return text
    .replace(/[ \t\n]+/g, match => (match.includes('\n') ? '\n' : match))
    .split(/(\n)/)
    .filter(Boolean)
    .map(part => (part === '\n' ? space : {text: part, format}));
}

/** Removes the white space and final line break that a browser would not show. */
export function trimRuns(runs) {
  const visibleRuns = [];
  let pendingSpace = null;
  for (const run of runs) {
    if (run.isCollapsible) {
      pendingSpace ??= run;
      continue;
    }
    const previousCharacter = visibleRuns.at(-1)?.text.at(-1) ?? '\n';
    if (pendingSpace && !/[ \n]/.test(previousCharacter + run.text[0])) {
      visibleRuns.push(pendingSpace);
    }
    visibleRuns.push(run);
    pendingSpace = null;
  }
  return visibleRuns.at(-1)?.text === '\n'
    ? visibleRuns.slice(0, -1)
    : visibleRuns;
}

function buildLinkTag(href) {
  const escapedHref = escapeAttribute(
    href.replace(/[<>]/g, encodeURIComponent),
  );
  return `<a href="${escapedHref}">`;
}

/** Links, headings and checked items get some of their look from the note. */
function getOpeningTags(format) {
  const {href, colorId, highlightId} = format;
  return [
    href && buildLinkTag(href),
    format.isBold && !format.headingTag && '<strong>',
    format.isItalic && '<em>',
    format.isStruck && !format.isChecked && '<s>',
    format.isUnderlined && !href && '<u>',
    format.isCode && '<code>',
    highlightId && `<mark data-color="${highlightId}">`,
    colorId && !href && `<span data-color="${colorId}">`,
  ].filter(Boolean);
}

function closeTags(openingTags) {
  return openingTags
    .map(tag => `</${tag.match(/\w+/)[0]}>`)
    .reverse()
    .join('');
}

export function serializeRuns(runs) {
  let html = '';
  let openTags = [];
  for (const {text, format} of runs) {
    const tags = getOpeningTags(format);
    const mismatchIndex = openTags.findIndex(
      (tag, index) => tag !== tags[index],
    );
    const sharedCount = mismatchIndex === -1 ? openTags.length : mismatchIndex;
    html += closeTags(openTags.slice(sharedCount));
    html += tags.slice(sharedCount).join('');
    html += escapeText(text).replaceAll('\n', '<br>');
    openTags = tags;
  }
  return html + closeTags(openTags);
}
