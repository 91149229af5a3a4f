// Fails if the lock file holds more than one copy of a package that keeps module-level state.
// With two copies, the browser preview can keep working while the phone app crashes.
import { readFileSync } from "node:fs";

const SINGLETON_PATTERN =
  /^(react|react-dom|react-native(-.+)?|expo(-.+)?|tamagui|@tamagui\/.+|@tanstack\/.+|(react-)?i18next)$/;

const lockFile = JSON.parse(readFileSync(new URL("../package-lock.json", import.meta.url), "utf8"));
const locationsByName = new Map();
for (const location of Object.keys(lockFile.packages)) {
  const name = location.split("node_modules/").at(-1);
  if (SINGLETON_PATTERN.test(name)) {
    locationsByName.set(name, [...(locationsByName.get(name) ?? []), location]);
  }
}

for (const [name, locations] of locationsByName) {
  if (locations.length > 1) {
    console.error(`${name} is installed ${locations.length} times: ${locations.join(", ")}`);
    process.exitCode = 1;
  }
}
