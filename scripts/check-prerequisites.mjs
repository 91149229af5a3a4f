// Exits with one line of advice at the first missing prerequisite.
// Usage: node scripts/check-prerequisites.mjs [packages] [chromium]
import { existsSync, readFileSync } from "node:fs";

import { findChromium } from "./find-chromium.mjs";

const rootUrl = new URL("../", import.meta.url);
const { engines } = JSON.parse(readFileSync(new URL("package.json", rootUrl), "utf8"));
const minNodeVersion = engines.node.replace(">=", "");
const requestedChecks = process.argv.slice(2);

function findProblem() {
  if (process.versions.node.localeCompare(minNodeVersion, "en", { numeric: true }) < 0) {
    return `Node ${process.versions.node} is too old: install Node ${minNodeVersion} or later.`;
  }
  if (requestedChecks.includes("packages") && !existsSync(new URL("node_modules/expo", rootUrl))) {
    return "The Node packages are not installed: run 'npm ci'.";
  }
  if (requestedChecks.includes("chromium") && !findChromium()) {
    return "Chromium was not found: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.";
  }
  return undefined;
}

const problem = findProblem();
if (problem) {
  console.error(problem);
  process.exitCode = 1;
}
