import {
  listMissingMembers,
  SERVICE_MEMBER_PATHS,
} from '../support/service_members';
import {expect, openApp, test} from './support/fixtures';

test('dev/ supplies every member of every service interface', async ({
  page,
}) => {
  await openApp(page);
  const services = await page.evaluateHandle(
    () => window.tuckleaf.store.services,
  );
  expect(
    await services.evaluate(listMissingMembers, SERVICE_MEMBER_PATHS),
  ).toEqual([]);
});
