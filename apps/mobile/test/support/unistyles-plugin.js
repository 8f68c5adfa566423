const { default: plugin } = require("react-native-unistyles/plugin");

/** Unistyles' Babel plugin turns itself off in tests, which would hide the wrappers that a phone runs. */
module.exports = (...args) => {
  const { NODE_ENV } = process.env;
  process.env.NODE_ENV = "development";
  try {
    return plugin(...args);
  } finally {
    process.env.NODE_ENV = NODE_ENV;
  }
};
