import {BoxRenderer} from './box_renderer';
import {ListItemRenderer} from './list_item_renderer';
import {MarkRenderer} from './mark_renderer';
import {PictureRenderer} from './picture_renderer';
import {TableRenderer} from './table_renderer';
import {TextBlockRenderer} from './text_block_renderer';

function assignRenderer(Renderer, tagNames) {
  return Object.fromEntries(tagNames.map(tagName => [tagName, Renderer]));
}

/** The native counterpart of editor/page/page.css, by tag name. */
export const RENDERERS = {
  ...assignRenderer(TextBlockRenderer, ['p', 'h1', 'h2', 'h3', 'pre']),
  ...assignRenderer(MarkRenderer, [
    'a',
    'strong',
    'em',
    'u',
    's',
    'code',
    'span',
    'mark',
  ]),
  ...assignRenderer(BoxRenderer, [
    'ul',
    'ol',
    'blockquote',
    'hr',
    'tbody',
    'tr',
    'td',
    'th',
  ]),
  li: ListItemRenderer,
  table: TableRenderer,
  img: PictureRenderer,
};
