// Fails if an exported bundle holds development or test code, or exceeds the size limit.
// Usage: node scripts/check-native-bundles.mjs EXPORT_DIRECTORY (from `expo export --source-maps`)
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_BUNDLE_BYTES = 10_000_000;
const PRODUCTION_ENTRY_PATTERN = /apps\/mobile\/index\.tsx$/;
const FORBIDDEN_SOURCE_PATTERN = /apps\/mobile\/(dev|test)\//;

const exportDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), "utf8"));
}

function reportProblem(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of ["ios", "android"]) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const { size } = statSync(path.join(exportDirectory, bundle));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  // Without this, a change in the format of source paths would disable the next check.
  if (!sources.some((source) => PRODUCTION_ENTRY_PATTERN.test(source))) {
    reportProblem(`The ${platform} source map does not list the production entry.`);
  }
  for (const source of sources.filter((each) => FORBIDDEN_SOURCE_PATTERN.test(each))) {
    reportProblem(`The ${platform} bundle holds ${source}.`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    reportProblem(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
}
