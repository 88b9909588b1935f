// Resolves the formatting that an element gives its text, from tags and CSS.
import {isAllowedUrl} from '../../link_urls';
import {findHighlightId, findTextColorId} from './colors';

const DEFAULT_HIGHLIGHT_ID = 'yellow';
const ALIGNMENTS = ['center', 'right'];

const TAG_FORMATS = new Map(
  Object.entries({
    b: {isBold: true},
    strong: {isBold: true},
    i: {isItalic: true},
    em: {isItalic: true},
    cite: {isItalic: true},
    u: {isUnderlined: true},
    ins: {isUnderlined: true},
    s: {isStruck: true},
    del: {isStruck: true},
    strike: {isStruck: true},
    code: {isCode: true},
    kbd: {isCode: true},
    samp: {isCode: true},
    tt: {isCode: true},
    pre: {isCode: true, isPreformatted: true},
    sup: {script: 'super'},
    sub: {script: 'sub'},
    center: {alignment: 'center'},
  }),
);

function readEmphasis({style}) {
  const {
    'font-weight': weight,
    'font-style': fontStyle,
    'vertical-align': script,
  } = style;
  const decoration = style['text-decoration-line'] ?? style['text-decoration'];
  return {
    ...(weight &&
      weight !== 'inherit' && {
        isBold: weight.startsWith('bold') || Number(weight) >= 600,
      }),
    ...(fontStyle &&
      fontStyle !== 'inherit' && {isItalic: /italic|oblique/.test(fontStyle)}),
    ...(decoration?.includes('underline') && {isUnderlined: true}),
    ...(decoration?.includes('line-through') && {isStruck: true}),
    ...(['super', 'sub'].includes(script) && {script}),
  };
}

function readColors({name, attributes, style}, isBlock) {
  const colorId = attributes['data-color']?.match(/^[a-z]+$/)?.[0];
  const color = style.color ?? attributes.color;
  // The background of a block is page design rather than a highlight.
  const background =
    !isBlock && (style['background-color'] ?? style.background);
  const highlightId = background ? findHighlightId(background) : null;
  return {
    ...(color && {colorId: findTextColorId(color)}),
    ...(highlightId && {highlightId}),
    ...(name === 'span' && colorId && {colorId}),
    ...(name === 'mark' && {
      highlightId: colorId ?? highlightId ?? DEFAULT_HIGHLIGHT_ID,
    }),
  };
}

function readLayout({name, attributes, style}, isBlock) {
  const alignment =
    style['text-align'] ?? (name !== 'table' && attributes.align);
  const whiteSpace = style['white-space-collapse'] ?? style['white-space'];
  return {
    ...(isBlock &&
      alignment && {alignment: ALIGNMENTS.find(value => value === alignment)}),
    ...(whiteSpace && {isPreformatted: /^(pre|break)/.test(whiteSpace)}),
  };
}

function readLink({name, attributes}) {
  const href = name === 'a' && attributes.href?.trim().replaceAll(' ', '%20');
  return href && isAllowedUrl(href) ? {href} : {};
}

export function resolveFormat(element, parentFormat, isBlock) {
  return {
    ...parentFormat,
    ...TAG_FORMATS.get(element.name),
    ...readEmphasis(element),
    ...readColors(element, isBlock),
    ...readLayout(element, isBlock),
    ...readLink(element),
  };
}
