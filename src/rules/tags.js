import {isWithinLength} from './graphemes';
import {MAX_TAG_LENGTH} from './limits';
import {UserError} from './user_error';

export const TAG_TOO_LONG_MESSAGE = `A tag can have up to ${MAX_TAG_LENGTH} characters.`;

export function normalizeTag(text) {
  return text
    .normalize('NFC')
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function normalizeTags(texts) {
  const tags = [...new Set(texts.map(normalizeTag).filter(Boolean))];
  if (!tags.every(tag => isWithinLength(tag, MAX_TAG_LENGTH))) {
    throw new UserError(TAG_TOO_LONG_MESSAGE);
  }
  return tags;
}
