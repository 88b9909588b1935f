import AxeBuilder from '@axe-core/playwright';
import {buildAnniversary} from '../../support/records';
import {openAppAtNoon} from './clock';
import {expect, seedFolder} from './fixtures';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const WORK_NOTES = [
  {
    title: 'Plan',
    bodyHtml:
      '<h2>Friday</h2><p>See <a href="https://example.com">the agenda</a></p><ul data-type="taskList"><li data-checked="true"><p>Book a room</p></li></ul><p>Bring pens</p>',
    tags: ['events'],
    versions: [{createdAt: 1, title: 'Draft', bodyHtml: '<p>Ideas</p>'}],
  },
  {type: 'todo', title: 'Invoice', dueAt: '2027-01-07', priority: 3},
  {type: 'todo', title: 'Report', dueAt: '2027-01-08', repeat: 'weekly'},
  {type: 'todo', title: 'Badges', done: true},
  {
    type: 'diary',
    title: 'First frost',
    diary: {date: '2027-01-08', mood: 'good', weather: 'snowy'},
  },
  {
    type: 'anniversary',
    title: 'Birthday',
    anniversary: buildAnniversary({month: 1, day: 8, remindDaysBefore: 1}),
  },
];

/** Opens Home with a folder "Work" of assorted notes and a folder "Empty". */
export async function openSeededApp(page) {
  await openAppAtNoon(page);
  await seedFolder(page, {name: 'Work'}, WORK_NOTES);
  await seedFolder(page, {name: 'Empty'});
}

/** The assertion is soft, so one run reports every screen that has violations. */
export async function expectAccessible(
  page,
  screenName,
  {includesFrames = false} = {},
) {
  const {violations} = await new AxeBuilder({page})
    .options({iframes: includesFrames, resultTypes: ['violations']})
    // Legacy mode is faster, but it would post its own messages to the editor.
    .setLegacyMode(!includesFrames)
    .analyze();
  const descriptions = violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(descriptions, screenName).toEqual([]);
}
