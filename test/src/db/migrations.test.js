import {createHash} from 'node:crypto';
import {MIGRATIONS} from '../../../src/db/migrations';

// An installed app never runs a released migration again, so a change of schema
// is a new migration. Append its checksum here when it is released.
const RELEASED_CHECKSUMS = [
  'ff58ee9cbaaa6d691a327d4110107a4437f936fc3fa0dce5157836b8351927cd',
];

function computeChecksum(statements) {
  const sql = statements.join(';').replace(/\s+/g, ' ');
  return createHash('sha256').update(sql).digest('hex');
}

test('the released migrations are unchanged', () => {
  const releasedMigrations = MIGRATIONS.slice(0, RELEASED_CHECKSUMS.length);
  expect(releasedMigrations.map(computeChecksum)).toEqual(RELEASED_CHECKSUMS);
});
