const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Unistyles exports these without their file extensions. Metro would warn about each import, and
// then resolve it just like this.
const MISEXPORTED = "react-native-unistyles/components/native/";
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name.startsWith(MISEXPORTED) ? { ...context, unstable_enablePackageExports: false } : context,
    name,
    platform,
  );

module.exports = config;
