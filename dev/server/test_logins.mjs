import {insertUser} from '../../server/src/accounts/users.js';
import {hashPassword} from '../../server/src/security/passwords.js';

export const TEST_HANDLES = ['alice', 'bob'];
export const TEST_PASSWORD = 'tuckleaf-dev';

export async function insertTestLogins(pool) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const handle of TEST_HANDLES) {
    await insertUser(pool, handle, passwordHash);
  }
}
