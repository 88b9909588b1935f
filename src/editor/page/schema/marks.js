import {Mark} from '@tiptap/core';
import {Code} from '@tiptap/extension-code';
import {Link} from '@tiptap/extension-link';
import {isAllowedUrl} from '../../../rules/link_urls';

/** The mark stores a colour's id, so that it has a light and a dark form. */
function createColorMark(name, tagName) {
  return Mark.create({
    name,
    addAttributes: () => ({
      colorId: {parseHTML: element => element.dataset.color},
    }),
    parseHTML: () => [{tag: `${tagName}[data-color]`}],
    renderHTML: ({mark}) => [tagName, {'data-color': mark.attrs.colorId}, 0],
  });
}

export const MARK_EXTENSIONS = [
  Link.extend({
    inclusive: false,
    addAttributes: () => ({href: {default: null}}),
    renderHTML: ({mark}) => ['a', {href: mark.attrs.href}, 0],
  }).configure({
    isAllowedUri: url => isAllowedUrl(url),
    linkOnPaste: false,
    openOnClick: false,
  }),
  Code.extend({excludes: 'code'}),
  createColorMark('highlight', 'mark'),
  createColorMark('textColor', 'span'),
];
