// Starts the development server and the app's bundler. When either stops, so does the other.
// Usage: npm run dev -- [--lan] [--reset] [--verbose]
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import concurrently from "concurrently";

const FLAG = { type: "boolean" };
const { values: flags } = parseArgs({ options: { lan: FLAG, reset: FLAG, verbose: FLAG } });
const apiPort = process.env.PORT || "4000";
const previewPort = process.env.PREVIEW_PORT || "8081";

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) {
    console.error("--lan needs a network connection: join the phone's network, or omit the flag.");
    process.exit(1);
  }
  return lanInterface.address;
}

const serverFlags = ["reset", "verbose"].filter((name) => flags[name]).map((name) => `--${name}`);
const lanEnvironment = flags.lan && {
  API_HOST: "0.0.0.0",
  PUBLIC_URL: process.env.PUBLIC_URL || `http://${getLanAddress()}:${apiPort}`,
};

console.log(`Still In's preview will be at http://localhost:${previewPort}. Ctrl-C stops it.`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: `exec scripts/run-python -m dev.server ${serverFlags.join(" ")}`,
      env: { PORT: apiPort, ...lanEnvironment },
    },
    {
      name: "app",
      command: `exec expo start dev --dev-client --port ${previewPort} ${flags.lan ? "--lan" : "--localhost"}`,
      cwd: "apps/mobile",
      // The project uses no Expo service, so the bundler need not contact one.
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ],
  // With the terminal attached, Expo shows its QR code and accepts its key commands.
  { raw: true, killOthersOn: ["success", "failure"], successCondition: "first" },
);
result.catch(() => {
  process.exitCode = 1;
});
