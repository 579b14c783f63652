const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes `setProcessTimeZone`: the `process.env` of a test is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'Asia/Tokyo';
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
