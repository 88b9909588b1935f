import {buildDownloadPage, NOT_FOUND_PAGE} from './share_page';

// Crockford's base 32, which omits the letters that look like digits.
const TOKEN_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
const TOKEN_LENGTH = 8;

export const MAX_INVALID_TOKENS = 5;

export function createShareToken(randomBytes) {
  return Array.from(
    randomBytes(TOKEN_LENGTH),
    byte => TOKEN_ALPHABET[byte % TOKEN_ALPHABET.length],
  ).join('');
}

function normalizeToken(text) {
  return text.toLowerCase().replace(/o/g, '0').replace(/[il]/g, '1');
}

/**
 * Returns `respond(target)`, which gives `{status, html}` or `{status, part}`.
 * `onAttemptLimit` is called after MAX_INVALID_TOKENS distinct invalid tokens.
 */
export function createShareResponder({token, parts, onAttemptLimit}) {
  const notFound = {status: '404 Not Found', html: NOT_FOUND_PAGE};
  const invalidTokens = new Set();

  return function respond(target) {
    const [, segment = '', partNumber] = target.split('?')[0].split('/');
    // Browsers request "/" and names such as favicon.ico without being asked.
    const isToken = segment !== '' && !segment.includes('.');
    if (!isToken || invalidTokens.size >= MAX_INVALID_TOKENS) {
      return notFound;
    }
    if (normalizeToken(segment) !== token) {
      invalidTokens.add(segment);
      if (invalidTokens.size === MAX_INVALID_TOKENS) {
        onAttemptLimit();
      }
      return notFound;
    }
    if (!partNumber) {
      return {status: '200 OK', html: buildDownloadPage(token, parts)};
    }
    const part = parts[Number(partNumber) - 1];
    return part ? {status: '200 OK', part} : notFound;
  };
}
