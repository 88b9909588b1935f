// The one rendering of a note record for readers outside the app.
import {escapeUTF8} from 'entities/escape';
import {LIGHT_THEME} from '../theme/tokens';
import {
  ATTACHMENT_KIND_LABELS,
  getFileExtension,
  listBodyAttachments,
  MAP_CREDITS,
} from './attachments';
import {fitSize} from './pictures';
import {buildElement, renderBodyHtml} from './rendering/body_html';
import {renderBodyText} from './rendering/body_text';
import {listDetailLines} from './rendering/detail_lines';

// In CSS pixels; a picture of this size shares an A4 page with some text.
const MAX_PICTURE_DIMENSION = 560;
const COORDINATE_DIGITS = 4;
const PAGE_STYLE = `color:${LIGHT_THEME.ink};background:${LIGHT_THEME.surface};font-family:sans-serif;line-height:1.4;overflow-wrap:anywhere`;
const DETAIL_STYLE = `margin:4px 0 12px;color:${LIGHT_THEME.muted}`;

function formatPin({pinLabel, pinLat, pinLng}) {
  if (!Number.isFinite(pinLat) || !Number.isFinite(pinLng)) {
    return '';
  }
  const coordinates = [pinLat, pinLng]
    .map(degrees => degrees.toFixed(COORDINATE_DIGITS))
    .join(', ');
  return `${pinLabel || 'Pin'} (${coordinates})`;
}

// The licence of the town names requires the credit wherever a map is shared.
function formatMapCaption(attachment) {
  return [formatPin(attachment), `Map data: ${MAP_CREDITS}`]
    .filter(Boolean)
    .join('. ');
}

/** Returns the body's pictures, numbered so that text can refer to files. */
export function listPictures(note) {
  return listBodyAttachments(note).map((attachment, index) => ({
    attachment,
    label: `${ATTACHMENT_KIND_LABELS[attachment.kind]} ${index + 1}`,
    caption: attachment.kind === 'map' ? formatMapCaption(attachment) : '',
  }));
}

/** Returns, for example, "Photo-1.jpg" for an entry of listPictures. */
export function getPictureFileName({attachment, label}) {
  return `${label.replace(' ', '-')}.${getFileExtension(attachment.fileUri)}`;
}

function createPictureRenderer(note, renderPicture) {
  const pictures = new Map(
    listPictures(note).map(picture => [picture.attachment.id, picture]),
  );
  return id => (pictures.has(id) ? renderPicture(pictures.get(id)) : '');
}

function renderDetailsHtml(lines) {
  const linesHtml = lines.map(escapeUTF8).join('<br/>');
  return linesHtml && buildElement('p', {style: DETAIL_STYLE}, linesHtml);
}

function renderPictureText({label, caption}) {
  return `[${label}] ${caption}`.trim();
}

function renderPictureHtml(picture, source) {
  if (!source) {
    return renderDetailsHtml([renderPictureText(picture)]);
  }
  const imageHtml = buildElement('img', {
    src: source,
    alt: picture.label,
    width: fitSize(picture.attachment, MAX_PICTURE_DIMENSION).width,
    style: 'display:block;max-width:100%;margin:8px 0',
  });
  return imageHtml + renderDetailsHtml([picture.caption]);
}

/**
 * Returns one well-formed `div`. A picture for which `getImageSource` returns
 * no URL is named in the text instead.
 */
export function renderNoteFragment(note, getImageSource = () => null) {
  const renderPicture = createPictureRenderer(note, picture =>
    renderPictureHtml(picture, getImageSource(picture.attachment)),
  );
  const sections = [
    note.title.trim() && buildElement('h1', {}, escapeUTF8(note.title)),
    renderDetailsHtml(listDetailLines(note)),
    renderBodyHtml(note.bodyHtml, renderPicture),
  ];
  return buildElement('div', {style: PAGE_STYLE}, sections.join(''));
}

/** Returns renderNoteFragment's result as a standalone document. */
export function renderNoteHtml(note, getImageSource) {
  const head = `<meta charset="utf-8"/><title>${escapeUTF8(note.title)}</title>`;
  const body = renderNoteFragment(note, getImageSource);
  // Without print-color-adjust, printing drops highlights.
  return `<!DOCTYPE html><html><head>${head}</head><body style="-webkit-print-color-adjust:exact">${body}</body></html>`;
}

export function renderNoteText(note) {
  const renderPicture = createPictureRenderer(note, renderPictureText);
  return [
    [note.title, ...listDetailLines(note)].join('\n').trim(),
    renderBodyText(note.bodyHtml, renderPicture).trimEnd(),
  ]
    .filter(Boolean)
    .join('\n\n');
}
