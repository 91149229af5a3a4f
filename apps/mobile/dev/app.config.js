const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } =
  require("../app.json").expo;

// The development build is made from the app's own project. This one only serves JavaScript to it,
// so it needs the fields that identify that build, and no plugins or icons.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: "single", favicon: "../assets/favicon.png" },
  extra: { router: { sitemap: false } },
};
