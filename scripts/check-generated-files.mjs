// Fails if openapi.json or the app's types differ from what `npm run generate` would write.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const OPENAPI_PATH = "apps/api/openapi.json";

function runScript(name, ...scriptArguments) {
  const npmArguments = ["run", "--silent", name, "--", ...scriptArguments];
  return spawnSync("npm", npmArguments, { stdio: "inherit" }).status === 0;
}

function isOpenApiCurrent() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "openapi-"));
  const outputPath = path.join(outputDirectory, "openapi.json");
  try {
    return (
      runScript("generate:openapi", outputPath) &&
      readFileSync(outputPath).equals(readFileSync(OPENAPI_PATH))
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

if (!isOpenApiCurrent() || !runScript("generate:types", "--check")) {
  console.error("The generated files are out of date. Run `npm run generate`.");
  process.exitCode = 1;
}
