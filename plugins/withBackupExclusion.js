const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `\
    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
    }`;

/**
 * Excludes the Documents directory from iOS backups at every launch. It holds the database
 * (Documents/SQLite) and the copies of incoming files (Documents/Inbox).
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'quizleaf-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
