// An `icon` field holds the id of a glyph, or one emoji.
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {GLYPH_LOADERS} from './glyph_loaders';

// A pictograph, a flag or a keycap.
const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;

export const DEFAULT_ICON = 'folder';

export function isGlyphId(icon) {
  return Object.hasOwn(GLYPH_LOADERS, icon);
}

/** Returns the distinct emoji in `text`, each with its modifiers and joiners. */
export function findEmoji(text) {
  return [...new Set(splitGraphemes(text))].filter(grapheme =>
    EMOJI_PATTERN.test(grapheme),
  );
}

/** Returns a glyph id or an emoji: the default icon if `icon` is unknown. */
export function resolveIcon(icon) {
  return isGlyphId(icon) ? icon : (findEmoji(icon ?? '')[0] ?? DEFAULT_ICON);
}
