import {truncateText} from './graphemes';
import {MAX_TITLE_LENGTH} from './limits';

/** Splits `text` at the title limit, between words where there is a space. */
export function splitLongTitle(text) {
  const head = truncateText(text, MAX_TITLE_LENGTH);
  const spaceIndex = head === text ? -1 : text.lastIndexOf(' ', head.length);
  const title = spaceIndex > 0 ? text.slice(0, spaceIndex) : head;
  return {title, overflow: text.slice(title.length).trimStart()};
}
