import {
  chooseMenuItem,
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  openSeededNote,
} from '../support/editor';
import {expect, test} from '../support/fixtures';

async function expectInRightHalf(locator) {
  const {x} = await locator.boundingBox();
  expect(x).toBeGreaterThan(locator.page().viewportSize().width / 2);
}

test('a Hebrew item has its checkbox on the right, also in Read-only', async ({
  page,
}) => {
  await openSeededNote(page, {
    bodyHtml:
      '<ul data-type="taskList"><li data-checked="false"><p>חלב</p></li></ul>',
  });
  await expectInRightHalf(getEditor(page).getByRole('checkbox'));
  await chooseMenuItem(page, 'Read-only');
  await expectInRightHalf(page.getByRole('article').getByRole('checkbox'));
});

test('an item’s direction is not stored', async ({page}) => {
  await openSeededNote(page, {bodyHtml: '<ul><li><p>חלב</p></li></ul>'});
  await focusBodyEnd(page);
  await page.keyboard.type('\nלחם');
  await expectBodyHtml(page, '<ul><li><p>חלב</p></li><li><p>לחם</p></li></ul>');
});
