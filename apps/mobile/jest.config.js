const path = require("node:path");

const modules = path.join(__dirname, "../../node_modules");

/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "standard-navigation",
  "uuid",
  "gemoji",
  "stemmer",
  "htmlparser2",
  "dom",
  "entities",
  "markdown-it",
  "shiki",
  "@shikijs",
  "oniguruma",
  "regex",
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, babelOptions] = preset.transform["\\.[jt]sx?$"];
  const plugins = [[require.resolve("./test/support/unistyles-plugin"), { root: "src" }]];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["<rootDir>/test/support/native-mocks.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/strict-console.js"],
    transform: {
      "/apps/mobile/src/.*\\.tsx$": [babel, { ...babelOptions, plugins }],
      "\\.mjs$": [babel, babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/(.*)$": `${modules}/lucide-react-native/dist/cjs/icons/$1.js`,
      "^@legendapp/list/react-native$": `${modules}/@legendapp/list/react-native.js`,
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 180_000,
  // A call that a test left hanging would hold the run until its deadline.
  forceExit: true,
};
