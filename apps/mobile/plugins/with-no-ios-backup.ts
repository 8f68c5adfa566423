import { withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

/** The mark covers the files inside, old and new. A file operation can clear it, so each launch sets it. */
const EXCLUDE_DOCUMENTS = `
    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Documents could not be excluded from backups: %@", error.localizedDescription)
    }
`;

const LAUNCH = /didFinishLaunchingWithOptions launchOptions[^{]*\{/;

/** Keeps `Documents`, where MMKV stores private issues and drafts, out of iCloud and computer backups. */
const withNoIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return delegate;
    if (!LAUNCH.test(contents))
      throw new Error("AppDelegate.swift has no launch method to add to.");
    delegate.modResults.contents = contents.replace(LAUNCH, (start) => start + EXCLUDE_DOCUMENTS);
    return delegate;
  });

export default withNoIosBackup;
