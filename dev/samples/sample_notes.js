import {faker} from '@faker-js/faker/locale/en';
import {MOOD_LABELS, WEATHER_LABELS} from '../../src/rules/diary';
import {
  addWallDays,
  joinWallClock,
  parseWallClock,
  toWallDate,
} from '../../src/rules/wall_clock';
import {STICKY_COLORS, STICKY_FONT} from '../../src/theme/sticky_notes';
import {generateChecklistHtml, generateProseHtml} from './sample_bodies';
import {generateText} from './sample_text';

const HISTORY_DAYS = 1095;
const COMMON_TAGS = ['home', 'work', 'family', 'money', 'health', 'ideas'];
const NOTE_STYLES = [
  {color: '#C93B35', icon: 'star'},
  {font: 'lora', themeId: 'journal'},
  {font: 'caveat', fontSize: 22, themeId: 'dotted'},
];

const {arrayElement, arrayElements, maybe} = faker.helpers;

function generateSchedule(today, done) {
  // Few open to-dos are overdue, and none that is done lies in the future.
  const dayOffset = faker.number.int(
    done
      ? {min: -HISTORY_DAYS, max: 0}
      : {min: -2, max: arrayElement([7, 365])},
  );
  const time = maybe(() => arrayElement(['09:00', '13:30', '18:00']));
  const dueAt = joinWallClock(addWallDays(today, dayOffset), time);
  return {
    dueAt,
    alarmAt: time && dayOffset > 0 ? dueAt : null,
    repeat: maybe(() => arrayElement(['weekly', 'monthly']), {
      probability: 0.1,
    }),
  };
}

const FIELD_GENERATORS = {
  memo: () => ({
    title: generateText('memoTitle'),
    bodyHtml: generateProseHtml(),
    ...maybe(() => arrayElement(NOTE_STYLES), {probability: 0.15}),
  }),
  quick: () => ({
    title: generateText('task'),
    font: STICKY_FONT,
    themeId: arrayElement(STICKY_COLORS).themeId,
  }),
  todo({today}) {
    const done = faker.datatype.boolean(0.3);
    return {
      title: generateText('task'),
      done,
      priority: arrayElement([0, 0, 0, 1, 2, 3]),
      ...maybe(() => generateSchedule(today, done)),
    };
  },
  checklist: () => ({
    title: `Before leaving for ${faker.location.country()}`,
    bodyHtml: generateChecklistHtml(() => generateText('task')),
  }),
  shopping: () => ({
    title: `${faker.date.weekday()} shop`,
    bodyHtml: generateChecklistHtml(() => faker.food.ingredient()),
  }),
  diary: ({createdAt}) => ({
    title: generateText('diaryTitle'),
    bodyHtml: generateProseHtml(),
    diary: {
      date: toWallDate(createdAt),
      mood: faker.helpers.objectKey(MOOD_LABELS),
      weather: faker.helpers.objectKey(WEATHER_LABELS),
    },
  }),
  anniversary: () => ({
    title: `${faker.person.firstName()}’s birthday`,
    anniversary: {
      month: faker.number.int({min: 1, max: 12}),
      day: faker.number.int({min: 1, max: 28}),
      isLunar: faker.datatype.boolean(0.25),
      isLeapMonth: false,
      remindDaysBefore: arrayElement([0, 1, 7]),
    },
  }),
};

function generateTags() {
  const tags = arrayElements(COMMON_TAGS, {min: 1, max: 2});
  return faker.datatype.boolean(0.1) ? [...tags, faker.animal.type()] : tags;
}

/** Returns a note record without a folder. Dates are relative to `today`. */
export function generateNote(type, today) {
  const refDate = parseWallClock(today);
  const createdAt = faker.date.recent({days: HISTORY_DAYS, refDate}).getTime();
  return {
    id: faker.string.uuid(),
    type,
    createdAt,
    updatedAt: faker.date.between({from: createdAt, to: refDate}).getTime(),
    tags: faker.datatype.boolean(0.35) ? generateTags() : [],
    ...FIELD_GENERATORS[type]({createdAt, today}),
  };
}
