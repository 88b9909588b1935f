// Titles and sentences. Each function draws from the seeded Faker instance.
import {faker} from '@faker-js/faker/locale/en';

const pickName = () => faker.person.firstName();
const pickCountry = () => faker.location.country();
const pickIngredient = () => faker.food.ingredient().toLowerCase();
const pickWeekday = () => faker.date.weekday();

const CJK_SENTENCES = [
  '周末去市场买新鲜的蔬菜和水果。',
  '下午的会议改到三点开始。',
  '京都の紅葉は十一月が一番きれいです。',
  '駅前の本屋で新しい手帳を買った。',
  '다음 주에 가족과 함께 여행을 갑니다.',
];

const TEMPLATES = {
  sentence: [
    () => `${pickName()} suggested moving the meeting to ${pickWeekday()}.`,
    () => `The recipe works better with less ${pickIngredient()}.`,
    () => `Trains are the easiest way to travel around ${pickCountry()}.`,
    () => `Ask ${pickName()} about the budget before the next meeting.`,
    () => `Finished ${faker.book.title()} on the way home.`,
    () => `The ${faker.word.noun()} in the window was ${faker.color.human()}.`,
    () => `Walked along the river with ${pickName()} until it got dark.`,
    () => `The quote came to £${faker.number.int({min: 20, max: 900})}.`,
    () => `A word to remember: ${faker.word.adjective()}.`,
    () => `We had ${faker.food.dish().toLowerCase()} in the garden.`,
  ],
  memoTitle: [
    () => `Meeting with ${pickName()}`,
    () => `Ideas for ${pickCountry()}`,
    () => `Notes on ${faker.book.title()}`,
    () => `Plans for ${faker.date.month()}`,
    () => faker.food.dish(),
  ],
  task: [
    () => `Call ${pickName()}`,
    () => `Buy ${pickIngredient()}`,
    () => `Send ${pickName()} the photos`,
    () => `Return ${faker.book.title()} to the library`,
    () => `Book a table for ${pickWeekday()}`,
    () => `Pay invoice ${faker.string.numeric(4)}`,
  ],
  diaryTitle: [
    () => `Lunch with ${pickName()}`,
    () => `A letter from ${pickName()}`,
    () => `Dreaming of ${pickCountry()}`,
  ],
};

/** `kind` is a key of TEMPLATES. */
export function generateText(kind) {
  return faker.helpers.arrayElement(TEMPLATES[kind])();
}

export function generateSentence() {
  return faker.datatype.boolean(0.02)
    ? faker.helpers.arrayElement(CJK_SENTENCES)
    : generateText('sentence');
}
