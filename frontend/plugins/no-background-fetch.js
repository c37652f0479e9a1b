const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager declares background fetch for every app. This one's only task is location, and Apple's review
 * asks what each declared mode is for.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return plist;
  });
