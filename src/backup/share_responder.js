import {buildDownloadPage, NOT_FOUND_PAGE} from './share_page';

// Crockford's base 32, which omits the letters that look like digits.
const TOKEN_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
const TOKEN_LENGTH = 8;

export const MAX_WRONG_GUESSES = 5;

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
 * `onExhausted` is called after the last wrong guess that is allowed.
 */
export function createShareResponder({token, parts, onExhausted}) {
  const notFound = {status: '404 Not Found', html: NOT_FOUND_PAGE};
  const wrongGuesses = new Set();

  return function respond(target) {
    const [, segment = '', partNumber] = target.split('?')[0].split('/');
    // Browsers request "/" and names such as favicon.ico without being asked.
    const isGuess = segment !== '' && !segment.includes('.');
    if (!isGuess || wrongGuesses.size >= MAX_WRONG_GUESSES) {
      return notFound;
    }
    if (normalizeToken(segment) !== token) {
      wrongGuesses.add(segment);
      if (wrongGuesses.size === MAX_WRONG_GUESSES) {
        onExhausted();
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
