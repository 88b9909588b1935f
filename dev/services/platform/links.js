export const links = {
  /** The URLs that the app has opened, for tests. */
  openedUrls: [],

  async openUrl(url) {
    links.openedUrls.push(url);
    window.open(url, '_blank', 'noopener');
  },

  async openSystemSettings() {
    window.open('/?dev', '_blank');
  },

  /** /?link=tuckleaf://memo simulates a launch from a link. */
  subscribe(listener) {
    const launchUrl = new URLSearchParams(location.search).get('link');
    if (launchUrl) {
      listener(launchUrl);
    }
    return () => {};
  },
};
