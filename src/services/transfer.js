export const TRANSFER_SERVICES = {
  // fetch(path, init) is the Fetch API, with `path` relative to the server.
  backend: ['fetch'],

  // authorize(url) shows a provider's consent page. It resolves to the URL with
  // which the page returned to the app, or to null if the user closed it.
  authBrowser: ['authorize'],
};
