import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The flag covers the directory's contents, including the WAL and files created later.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding the database from backup failed: %@", error.localizedDescription)
    }`;

/** Excludes expo-sqlite's directory from iOS backups at each launch; no Expo API does this. */
const withoutICloudDatabaseBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'database-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutICloudDatabaseBackup;
