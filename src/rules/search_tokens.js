// The index and its queries share this tokenizer. SQLite's own tokenizers miss
// one- and two-character words in scripts that are written without spaces.
import {Buffer} from 'buffer';
import {foldText} from './text_folding';

// Thai, Lao, Myanmar, Hangul, Khmer, kana and Han.
const UNSPACED_RANGES =
  '\\u0e01-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u3005-\\u3007\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{323af}';
const WORD_CHARACTER = `(?:[a-z0-9]|(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}])`;

// Captures a word (with the suffix of "c++" or "c#") or an unspaced run, and
// otherwise matches one emoji or punctuation character.
const TERM_PATTERN = new RegExp(
  `(${WORD_CHARACTER}+(?:\\+\\+|#(?![a-z0-9]))?)|([${UNSPACED_RANGES}]+)|[\\p{P}\\p{S}]`,
  'gu',
);
const RUN_PATTERN = new RegExp(`[${UNSPACED_RANGES}]+`, 'gu');
const EMOJI_PATTERN = /\p{So}/u;
const ASCII_PUNCTUATION_PATTERN = /[!-/:-@[-`{-~]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const TAG_TOKEN_PREFIX = '\ue000';

// FTS5's ascii tokenizer splits at ASCII punctuation but not at its full-width
// forms, which foldText has already removed from the text.
function escapePunctuation(text) {
  return text.replace(ASCII_PUNCTUATION_PATTERN, character =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

/** Returns the overlapping character pairs of `run`, then its last character. */
function splitIntoBigrams(run) {
  const characters = [...run];
  return characters.map(
    (character, index) => character + (characters[index + 1] ?? ''),
  );
}

/** Returns the space-separated tokens under which `text` is indexed. */
export function tokenizeText(text) {
  const foldedText = foldText(text);
  // match, unlike matchAll, allocates nothing per word but the word.
  const terms = foldedText.replace(RUN_PATTERN, ' ').match(TERM_PATTERN);
  const runs = foldedText.match(RUN_PATTERN) ?? [];
  const runTokens = runs.map(run => splitIntoBigrams(run).join(' '));
  return escapePunctuation([...new Set(terms), ...runTokens].join(' '));
}

/** Returns the token that matches exactly one tag and no note text. */
export function tokenizeTag(tag) {
  return TAG_TOKEN_PREFIX + Buffer.from(tag).toString('hex');
}

/** Returns `{text, index, kind}` for each term of already folded text. */
export function findTerms(foldedText) {
  return Array.from(foldedText.matchAll(TERM_PATTERN), match => {
    const [text, word, run] = match;
    const kind = (word && 'word') || (run && 'run') || 'symbol';
    return {text, index: match.index, kind};
  });
}

/** Punctuation is a search term only where it is typed on its own. */
export function parseSearchTerms(queryText) {
  return foldText(queryText)
    .split(/\s+/)
    .flatMap(chunk => {
      const terms = findTerms(chunk);
      const wordTerms = terms.filter(
        ({text, kind}) => kind !== 'symbol' || EMOJI_PATTERN.test(text),
      );
      return wordTerms.length > 0 ? wordTerms : terms;
    });
}

function buildPhrase({text, kind}) {
  const tokens = kind === 'run' ? splitIntoBigrams(text) : [text];
  return tokens.length > 1
    ? `"${tokens.slice(0, -1).join(' ')}"`
    : `"${escapePunctuation(text)}"*`;
}

/** Returns an FTS5 expression, or '' if there is nothing to search for. */
export function buildMatchExpression(queryText, tags) {
  const phrases = [
    ...parseSearchTerms(queryText).map(buildPhrase),
    ...tags.map(tag => `"${tokenizeTag(tag)}"`),
  ];
  return [...new Set(phrases)].join(' ');
}
