const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `    do {
      var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the Documents folder, which holds the database and the photos, out of iOS backups.
 * expo-file-system has no call for that, so the app delegate marks the folder at each launch.
 */
module.exports = function withoutICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    // This throws, and so stops the build, if Expo's app delegate no longer has the anchor.
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-icloud-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
