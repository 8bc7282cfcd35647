const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in the `timeZone` of its `@jest-environment-options`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // A test sees only a copy of process.env, so it cannot change the time zone itself.
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
