import {dropDatabase, getDatabaseUrl} from '../../../dev/server/databases.mjs';

export default function dropTestDatabase({webServer}) {
  return dropDatabase(getDatabaseUrl(webServer.env.DATABASE_NAME));
}
