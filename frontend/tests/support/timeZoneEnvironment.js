/**
 * A Jest environment that runs one test file in the zone of its `@time-zone` pragma. A test cannot
 * set the zone itself, because its `process.env` is a copy.
 */
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.hostTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    process.env.TZ = this.hostTimeZone;
    await super.teardown();
  }
};
