import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the executable that CHROMIUM_PATH names, else the first on PATH, else undefined. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : pathCandidates).find((each) => existsSync(each));
}
