const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

/**
 * Without a Maps key the Android app crashes on its first map. `expo prebuild` cannot tell whether a release will
 * follow, so the check goes into Gradle, where a debug build passes and a release build stops.
 */
const RELEASE_CHECK = `gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:preReleaseBuild')) {
        if (!file('src/main/AndroidManifest.xml').text.contains('com.google.android.geo.API_KEY')) {
            throw new GradleException('Set GOOGLE_MAPS_API_KEY and run expo prebuild again: a release needs a Maps key.')
        }
    }
}`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents = CodeGenerator.mergeContents({
      src: gradle.modResults.contents,
      newSrc: RELEASE_CHECK,
      tag: 'release-needs-maps-key',
      anchor: /^android \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return gradle;
  });
