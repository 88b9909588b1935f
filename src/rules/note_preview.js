import {ellipsizeText} from './graphemes';
import {NOTE_TYPE_LABELS} from './note_types';

const MAX_PREVIEW_LENGTH = 200;
const MAX_PREVIEW_BLOCKS = 8;

// U+FE0E selects the text glyph; phones otherwise draw the ticked box as emoji.
const CHECKED_MARKER = '☑\ufe0e ';
const UNCHECKED_MARKER = '☐ ';
const MARKER_PATTERN = new RegExp(
  `^(${CHECKED_MARKER}|${UNCHECKED_MARKER})`,
  'gm',
);

export function formatBlock({text, checked}) {
  if (checked === null) {
    return text;
  }
  return (checked ? CHECKED_MARKER : UNCHECKED_MARKER) + text;
}

/** Returns the first non-empty lines of a body, which lists show for a note. */
export function buildPreview(blocks) {
  const text = blocks
    .filter(block => block.text.trim())
    .slice(0, MAX_PREVIEW_BLOCKS)
    .map(block => formatBlock(block).trim())
    .join('\n');
  return ellipsizeText(text, MAX_PREVIEW_LENGTH);
}

/** A note without a title is shown under its first line. */
export function getDisplayTitle({title, preview, type}) {
  return (
    title.trim() ||
    preview.split('\n', 1)[0].replace(MARKER_PATTERN, '') ||
    NOTE_TYPE_LABELS[type]
  );
}

/** Returns the preview lines that the display title does not already show. */
export function getDisplayPreview({title, preview}) {
  return title.trim() ? preview : preview.split('\n').slice(1).join('\n');
}

export function getSingleLinePreview(note) {
  return getDisplayPreview(note)
    .replace(MARKER_PATTERN, '')
    .replace(/\n+/g, ' · ');
}
