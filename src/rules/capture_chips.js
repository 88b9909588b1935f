// A chip is `{kind, value, phrases}`: a field of a to-do, with the typed phrases
// that it was parsed from.
import groupBy from 'lodash/groupBy';
import {
  addMeridiem,
  DATE_PHRASE,
  resolveDueAt,
  resolvePhrase,
  SHORT_WEEKDAY,
  TIME_PHRASE,
  TIME_RANGE,
  WEEKDAY,
  WEEKDAY_LIST_REPEAT,
} from './capture_dates';
import {isWithinLength} from './graphemes';
import {MAX_TAG_LENGTH} from './limits';
import {normalizeTag} from './tags';
import {splitAtRanges} from './text_segments';

const REPEATS_BY_UNIT = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

const createPattern = phrase =>
  new RegExp(`(?<=^|\\s)(?:${phrase})(?=[,.;?!]*(?:$|\\s))`, 'giu');

const PATTERNS = {
  date: createPattern(`(?<!(?:every|last|other) )(?:${DATE_PHRASE})`),
  time: createPattern(TIME_PHRASE),
  repeat: createPattern(
    `every (?:day|week|month|year|${WEEKDAY}|${SHORT_WEEKDAY})`,
  ),
  tag: createPattern('#\\p{N}*\\p{L}[\\p{L}\\p{M}\\p{N}_-]*'),
  priority: createPattern('!{1,3}(?!!)'),
};

const FINAL_TAG_PATTERN = /(?:^| )#([\p{L}\p{M}\p{N}_-]*)$/u;
const UNSUPPORTED_PATTERN = createPattern(
  `${TIME_RANGE}|${WEEKDAY_LIST_REPEAT}`,
);

/**
 * Replaces the spaces and marks that dictation and CJK keyboards insert, and
 * masks time ranges and lists of weekdays, which a chip cannot store. Every
 * offset is preserved.
 */
function normalizeForMatching(text) {
  return text
    .replace(/\s/g, ' ')
    .replace(/[＃！]/g, mark => mark.normalize('NFKC'))
    .replace(UNSUPPORTED_PATTERN, phrase => '_'.repeat(phrase.length));
}

function findPhrases(text, kind) {
  return Array.from(text.matchAll(PATTERNS[kind]), match => ({
    text: match[0],
    key: `${kind}:${match[0].toLowerCase()}`,
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function createChip(kind, value, phrases) {
  return {kind, value, phrases};
}

function getRepeatUnit(repeatPhrase) {
  return repeatPhrase?.text.split(' ')[1].toLowerCase();
}

function findDueChip(text, getPhrases, now) {
  const isValid = phrase => resolvePhrase(phrase.text, now) !== null;
  const datePhrase = getPhrases('date').findLast(isValid);
  const timePhrase = getPhrases('time').findLast(isValid);
  const dueAt = resolveDueAt(
    datePhrase?.text ?? getRepeatUnit(getPhrases('repeat').at(-1)),
    timePhrase && addMeridiem(timePhrase.text, text),
    now,
  );
  return (
    dueAt && createChip('due', dueAt, [datePhrase, timePhrase].filter(Boolean))
  );
}

function findRepeatChip(phrase) {
  const unit = getRepeatUnit(phrase);
  return createChip('repeat', REPEATS_BY_UNIT[unit] ?? 'weekly', [phrase]);
}

/** Phrases whose key is in `ignoredKeys` stay ordinary text. */
export function findChips(typedText, now, ignoredKeys = []) {
  const text = normalizeForMatching(typedText);
  const getPhrases = kind =>
    findPhrases(text, kind).filter(({key}) => !ignoredKeys.includes(key));
  const repeatPhrase = getPhrases('repeat').at(-1);
  const priorityPhrase = getPhrases('priority').at(-1);
  const tagChips = Object.values(groupBy(getPhrases('tag'), 'key'))
    .map(phrases => createChip('tag', normalizeTag(phrases[0].text), phrases))
    .filter(chip => isWithinLength(chip.value, MAX_TAG_LENGTH));
  return [
    findDueChip(text, getPhrases, now),
    repeatPhrase && findRepeatChip(repeatPhrase),
    ...tagChips,
    priorityPhrase &&
      createChip('priority', priorityPhrase.text.length, [priorityPhrase]),
  ].filter(Boolean);
}

/** Returns what follows the "#" of a tag at the end of `text`, or null. */
export function findTagPrefix(text) {
  return normalizeForMatching(text).match(FINAL_TAG_PATTERN)?.[1] ?? null;
}

/** The Tags sheet also accepts tags that a "#" phrase cannot express. */
export function isTypableTag(tag) {
  return findPhrases(`#${tag}`, 'tag')[0]?.text === `#${tag}`;
}

/** Splits `text` into `{text, isMarked}` segments at the chips' phrases. */
export function splitAtChips(text, chips) {
  return splitAtRanges(
    text,
    chips.flatMap(chip => chip.phrases),
  );
}
