// A test's process.env is a copy, so assigning TZ there has no effect. This
// module runs outside the sandbox, where the assignment resets Node's zone.
const {TestEnvironment} = require('jest-environment-node');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone(initialTimeZone);
    await super.teardown();
  }
};
