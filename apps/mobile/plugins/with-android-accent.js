const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const NAME = "colorAccent";

function assignColor(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: NAME, value }),
  });
}

function assignThemeItem(config) {
  const item = {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: NAME,
    value: `@color/${NAME}`,
  };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Colours Android's date and time dialogs and text selection handles, which default to teal. */
module.exports = function withAndroidAccent(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, assignColor(light)],
    [withAndroidColorsNight, assignColor(dark)],
    [withAndroidStyles, assignThemeItem],
  ]);
};
