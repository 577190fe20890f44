/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Firebase's native code fails to build without its file, so it is linked only where there is one.
const unless = (file, platform) => !existsSync(join(__dirname, file)) && { [platform]: null };
const firebase = {
  platforms: {
    ...unless('GoogleService-Info.plist', 'ios'),
    ...unless('google-services.json', 'android'),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
