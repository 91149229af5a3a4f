// Babel inlines this variable. Packages that bypass Babel read it at run time.
process.env["EXPO_OS"] = globalThis.EXPO_OS;
