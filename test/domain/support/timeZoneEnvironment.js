const { TestEnvironment } = require('jest-environment-node');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// Jest gives tests a copy of process.env, so only the environment can change the time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = INITIAL_TIME_ZONE;
  }
};
