const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

const AT_LAUNCH = `    var backupPolicy = URLResourceValues()
    backupPolicy.isExcludedFromBackup = true
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documents.setResourceValues(backupPolicy)`

// The outbox's photos wait in the document folder, which iOS would copy to its owner's iCloud.
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: AT_LAUNCH,
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      tag: 'treadshift-no-backup',
      comment: '//',
    }).contents
    return mod
  })
