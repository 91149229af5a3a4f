import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { createInterface } from "node:readline";

import sirv from "sirv";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile/dev/dist");
const READY_PATTERN = /ready at (http:\S+)/;

export const SEED_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/api/seed");

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the development server on a free port and a temporary database. */
export async function startApiServer(environment: NodeJS.ProcessEnv): Promise<RunningServer> {
  const command = path.join(ROOT_DIRECTORY, "scripts/run-python");
  const child = spawn(command, ["-m", "dev.server", "--temporary"], {
    env: { ...process.env, API_HOST: "127.0.0.1", PORT: "0", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  async function stop() {
    child.kill();
    await exit;
  }
  for await (const line of createInterface(child.stdout)) {
    const url = READY_PATTERN.exec(line)?.[1];
    if (url) {
      child.stdout.pipe(process.stdout);
      return { url, stop };
    }
  }
  throw new Error("The development server exited before it was ready.");
}

/** Serves the web export of the dev entry on a free port. */
export async function startPreviewServer(): Promise<RunningServer> {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} does not exist. Run "npm run build:preview".`);
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  if (address === null || typeof address === "string") throw new Error("Expected a TCP address.");
  return {
    url: `http://127.0.0.1:${address.port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
