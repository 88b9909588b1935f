const {TestEnvironment} = require('jest-environment-jsdom');

/** jsdom, with the few browser APIs that the editor page needs and it lacks. */
module.exports = class PageEnvironment extends TestEnvironment {
  customExportConditions = ['node'];

  async setup() {
    await super.setup();
    const {document, Range} = this.global;
    Object.assign(this.global, {TextDecoder, TextEncoder, scrollBy() {}});
    Object.assign(Range.prototype, {
      getBoundingClientRect: () => document.body.getBoundingClientRect(),
      getClientRects: () => [],
    });
  }
};
