import {Platform} from 'react-native';
import {getFontStyle} from '../../../theme/fonts';

const CODE_FONT = {
  fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
};

export const isHeading = tnode => /^h\d$/.test(tnode.tagName);

export function isCheckedLine(tnode) {
  return (
    tnode.tagName === 'p' && tnode.parent.attributes['data-checked'] === 'true'
  );
}

function getAncestry(tnode) {
  return tnode ? [tnode, ...getAncestry(tnode.parent)] : [];
}

/**
 * Returns the face and decoration of `tnode`. Unlike CSS, nested native text
 * replaces these instead of combining them.
 */
export function getTextStyle(tnode, {font}) {
  const ancestry = getAncestry(tnode);
  const isInside = tagName => ancestry.some(node => node.tagName === tagName);
  const decorations = [
    (isInside('u') || isInside('a')) && 'underline',
    (isInside('s') || ancestry.some(isCheckedLine)) && 'line-through',
  ];
  const faceStyle = {
    isBold: isInside('strong') || isInside('th') || ancestry.some(isHeading),
    isItalic: isInside('em'),
  };
  return {
    ...(isInside('code') ? CODE_FONT : getFontStyle(font, faceStyle)),
    textDecorationLine: decorations.filter(Boolean).join(' ') || 'none',
  };
}
