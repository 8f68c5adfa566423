module.exports = (api) => {
  const onWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: ["babel-preset-expo"],
    plugins: [
      ["react-native-unistyles/plugin", { root: "src" }],
      // Hermes V1 has been seen to resume a native `await` with undefined, and no fix is confirmed.
      ...(onWeb ? [] : ["@babel/plugin-transform-async-to-generator"]),
    ],
  };
};
