import {BODY_TOO_LARGE_MESSAGE, isBodyTooLarge} from '../../../rules/body_size';
import {BODY_TOO_DEEP_MESSAGE} from '../../../rules/html/note_grammar';
import {MAX_BODY_DEPTH, MAX_TITLE_LENGTH} from '../../../rules/limits';
import {splitLongTitle} from '../../../rules/note_titles';
import {splitTitle} from '../schema/title';
import {serializeBody} from '../serialization';

export const TITLE_OVERFLOW_MESSAGE = `A title holds up to ${MAX_TITLE_LENGTH} characters. The rest is on the next line.`;

const depthCache = new WeakMap();

/** Returns how many levels of HTML blocks are nested inside `node`. */
function getContentDepth(node) {
  if (node.isTextblock) {
    return 0;
  }
  if (!depthCache.has(node)) {
    const depth = node.children.reduce(
      (maxDepth, child) => Math.max(maxDepth, getContentDepth(child) + 1),
      0,
    );
    // A table's <tbody> has no node of its own.
    depthCache.set(node, node.type.name === 'table' ? depth + 1 : depth);
  }
  return depthCache.get(node);
}

/** Returns the message for a body limit that `tr` exceeds, or null. */
export function getLimitMessage({doc}) {
  if (getContentDepth(doc) > MAX_BODY_DEPTH) {
    return BODY_TOO_DEEP_MESSAGE;
  }
  return isBodyTooLarge(serializeBody(doc)) ? BODY_TOO_LARGE_MESSAGE : null;
}

/** Moves text past MAX_TITLE_LENGTH to the body. Returns whether there was any. */
export function moveTitleOverflow(tr) {
  const text = tr.doc.firstChild.textContent;
  const {title, overflow} = splitLongTitle(text);
  if (title === text) {
    return false;
  }
  const titleEnd = 1 + title.length;
  tr.delete(titleEnd, 1 + text.length - overflow.length);
  splitTitle(tr, titleEnd);
  return true;
}
