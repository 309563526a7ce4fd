const { join } = require("node:path");

const WEB_ENTRY = join("react-native-web", require("react-native-web/package.json").module);

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // As on a phone, each part of React Native then runs when it is first used, not at start-up.
      test: file => !!file?.endsWith(WEB_ENTRY),
      plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
    },
  ],
};
