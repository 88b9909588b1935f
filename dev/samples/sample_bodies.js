import {faker} from '@faker-js/faker/locale/en';
import {escapeText} from 'entities';
import {generateSentence, generateText} from './sample_text';

const wrapText = (tag, text) => `<${tag}>${escapeText(text)}</${tag}>`;

function generateInlineHtml() {
  const sentence = generateSentence();
  return faker.datatype.boolean(0.15)
    ? wrapText(faker.helpers.arrayElement(['strong', 'em', 'u']), sentence)
    : escapeText(sentence);
}

function generateParagraph() {
  const count = {min: 1, max: 4};
  return `<p>${faker.helpers.multiple(generateInlineHtml, {count}).join(' ')}</p>`;
}

function generateHeadedList() {
  const items = faker.helpers.multiple(
    () => `<li><p>${generateInlineHtml()}</p></li>`,
    {count: {min: 2, max: 5}},
  );
  return `${wrapText('h2', generateText('memoTitle'))}<ul>${items.join('')}</ul>`;
}

/** Most bodies have a few blocks; one in fifty has up to sixty. */
export function generateProseHtml() {
  const blocks = faker.helpers.multiple(
    () =>
      faker.datatype.boolean(0.2) ? generateHeadedList() : generateParagraph(),
    {count: {min: 0, max: faker.datatype.boolean(0.02) ? 60 : 4}},
  );
  return generateParagraph() + blocks.join('');
}

export function generateChecklistHtml(generateItemText) {
  const items = faker.helpers.multiple(
    () =>
      `<li data-checked="${faker.datatype.boolean(0.3)}">${wrapText('p', generateItemText())}</li>`,
    {count: {min: 2, max: 9}},
  );
  return `<ul data-type="taskList">${items.join('')}</ul>`;
}
