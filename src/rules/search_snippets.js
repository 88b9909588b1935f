import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {truncateText} from './graphemes';
import {findTerms} from './search_tokens';
import {foldText} from './text_folding';
import {splitAtRanges} from './text_segments';

const SNIPPET_LENGTH = 120;
const LEADING_CONTEXT_LENGTH = 16;
const SCAN_WINDOW_LENGTH = 300;

/** Folds `text`, and maps each folded offset to its grapheme's range. */
function foldWithRanges(text) {
  const sourceRanges = [];
  let foldedText = '';
  for (const {segment, index} of graphemeSegments(text)) {
    foldedText += foldText(segment);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({start: index, end: index + segment.length});
    }
  }
  return {foldedText, sourceRanges};
}

function findMatchRanges(text, searchTerms) {
  const {foldedText, sourceRanges} = foldWithRanges(text);
  return findTerms(foldedText).flatMap(term =>
    searchTerms.flatMap(searchTerm => {
      const offset = term.text.indexOf(searchTerm.text);
      const isMatch = term.kind === 'run' ? offset >= 0 : offset === 0;
      if (!isMatch) {
        return [];
      }
      const firstIndex = term.index + offset;
      return {
        start: sourceRanges[firstIndex].start,
        end: sourceRanges[firstIndex + searchTerm.text.length - 1].end,
      };
    }),
  );
}

/** Scans in overlapping windows, so that a long note is not segmented whole. */
function findFirstMatchOffset(text, searchTerms) {
  for (let offset = 0; offset < text.length; offset += SCAN_WINDOW_LENGTH) {
    const window = text.slice(
      offset,
      offset + SCAN_WINDOW_LENGTH + SNIPPET_LENGTH,
    );
    const foldedWindow = foldText(window);
    if (searchTerms.some(term => foldedWindow.includes(term.text))) {
      // A later window can start inside a word, which is not a word beginning.
      const range = findMatchRanges(window, searchTerms).find(
        ({start}) => start > 0 || offset === 0,
      );
      if (range) {
        return offset + range.start;
      }
    }
  }
  return 0;
}

function findSnippetStart(text, matchOffset) {
  if (matchOffset <= LEADING_CONTEXT_LENGTH) {
    return 0;
  }
  const contextStart = matchOffset - LEADING_CONTEXT_LENGTH;
  const spaceIndex = text.slice(contextStart, matchOffset).search(/\s/);
  return spaceIndex === -1 ? matchOffset : contextStart + spaceIndex + 1;
}

/** Returns `{text, isMarked}` segments that mark the parsed `searchTerms`. */
export function markMatches(text, searchTerms) {
  return splitAtRanges(text, findMatchRanges(text, searchTerms));
}

/** Returns the marked segments of one line around the first match. */
export function buildSnippet(plainText, searchTerms) {
  const start = findSnippetStart(
    plainText,
    findFirstMatchOffset(plainText, searchTerms),
  );
  const excerpt = truncateText(plainText.slice(start), SNIPPET_LENGTH)
    .trim()
    .replace(/\s*\n\s*/g, ' · ');
  return markMatches(start > 0 ? `…${excerpt}` : excerpt, searchTerms);
}
