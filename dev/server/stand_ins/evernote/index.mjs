import {Accounts} from '../accounts.mjs';
import {createAdminRouter} from '../admin_routes.mjs';
import {createOAuthRouter} from './oauth.mjs';
import {createThriftRouter} from './thrift_routes.mjs';

export function createEvernoteStandIn(serviceUrl) {
  const accounts = new Accounts();
  return [
    createAdminRouter('Evernote', accounts),
    createOAuthRouter(accounts, serviceUrl),
    createThriftRouter(accounts),
  ];
}
