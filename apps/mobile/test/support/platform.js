// Metro inlines this variable. In Jest, packages read it at run time.
process.env["EXPO_OS"] = globalThis.EXPO_OS;
