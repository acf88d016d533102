const { TestEnvironment } = require("jest-environment-node");

/** Gives a test file `setTimeZone`. Jest hands tests a copy of `process.env`, where `TZ` has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
