import {Accounts} from '../accounts.mjs';
import {createAdminRouter} from '../admin_routes.mjs';
import {createDriveRouter} from './drive_routes.mjs';
import {createOAuthRouter} from './oauth.mjs';

export function createGoogleStandIn() {
  const accounts = new Accounts();
  return [
    createAdminRouter('Google', accounts),
    createOAuthRouter(accounts),
    createDriveRouter(accounts),
  ];
}
