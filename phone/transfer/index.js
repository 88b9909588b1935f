import {authBrowser} from './auth_browser';
import {createBackend} from './backend';

export function createTransferServices() {
  // babel-preset-expo inlines the variable when it bundles the app.
  return {
    authBrowser,
    backend: createBackend(process.env.EXPO_PUBLIC_SERVER_URL),
  };
}
