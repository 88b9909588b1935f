import sortBy from 'lodash/sortBy';
import {foldText} from '../../rules/text_folding';
import {ICON_ROWS_BY_GROUP} from './icon_groups';
import {findEmoji} from './icon_ids';

const SUGGESTED_EMOJI =
  '😀🥰😎🤔🥳😴❤️⭐🔥✨🌈🍀🌸🌻🍄🦊🐝🦋🍋🍓☕🎂🎁🎨🎸⚽🏡🏖️📚💡';

function splitWords(text) {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function buildEmojiSection(text) {
  const choices = findEmoji(text).map(emoji => ({id: emoji, name: emoji}));
  return {title: 'Emoji', choices};
}

/** The glyphs, as sections of `{title, choices}`. */
export const ICON_SECTIONS = Object.entries(ICON_ROWS_BY_GROUP).map(
  ([title, rows]) => ({
    title,
    choices: rows.map(([id, name, keywords]) => ({
      id,
      name,
      // Each list extends the previous one with words of a lower rank.
      wordsByRank: [
        name,
        `${name} ${id} ${keywords}`,
        `${name} ${id} ${keywords} ${title}`,
      ].map(splitWords),
    })),
  }),
);

/** A term matches the start of a word, or is that word's plural. */
function matchesWord(term, word) {
  const plurals = [`${word}s`, `${word}es`, word.replace(/y$/, 'ies')];
  return word.startsWith(term) || plurals.includes(term);
}

/** Returns -1 if `icon` does not match all `terms`; lower is better otherwise. */
function getMatchRank(icon, terms) {
  return icon.wordsByRank.findIndex(words =>
    terms.every(term => words.some(word => matchesWord(term, word))),
  );
}

/** Returns the sections to show for `query`: none if nothing matches it. */
export function searchIcons(query) {
  const emojiSection = buildEmojiSection(query);
  if (emojiSection.choices.length > 0) {
    return [emojiSection];
  }
  const terms = splitWords(query);
  if (terms.length === 0) {
    return [...ICON_SECTIONS, buildEmojiSection(SUGGESTED_EMOJI)];
  }
  const getRank = icon => getMatchRank(icon, terms);
  const matches = ICON_SECTIONS.flatMap(section => section.choices).filter(
    icon => getRank(icon) !== -1,
  );
  return matches.length > 0 ? [{choices: sortBy(matches, getRank)}] : [];
}
