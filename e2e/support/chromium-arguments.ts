const DISABLED_FEATURES = [
  // Each browser context would otherwise render the address bar's two pop-ups, hidden.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // This list replaces Playwright's, so it repeats the features that use the network at start-up.
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // It also repeats those that automation depends on.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
];

export const CHROMIUM_ARGUMENTS = [
  // Without a graphics card, software compositing is faster than an emulated one.
  "--disable-gpu",
  `--disable-features=${DISABLED_FEATURES.join(",")}`,
];
