import { startApiServer } from "../../support/processes";
import { ServerClient } from "../../support/server-driver";
import type { Game, Schemas, User } from "../../support/server-driver";

/** Over 48 hours, so that a hero still shows the last round's result. */
const TIME_BEFORE_LOCK_MS = (52 * 60 + 13) * 60_000;

/** The environment variables that pass each server's address to the workers. */
export const DEMO_URL_VARIABLES = { beforeLock: "DEMO_API_URL", live: "LIVE_DEMO_API_URL" };

export type DemoPhase = keyof typeof DEMO_URL_VARIABLES;

/** A server with the games of apps/api/dev/demo. */
export class DemoServer extends ServerClient {
  async signIn(name: string): Promise<User> {
    const { token } = await this.sendRequest<User>("POST", "/dev/sessions", undefined, { name });
    return { name, token };
  }

  async findGame(user: User, namePrefix: string): Promise<Game> {
    const { items } = await this.sendRequest<Schemas["GameList"]>("GET", "/api/v1/games", user);
    const game = items.find(({ name }) => name.startsWith(namePrefix));
    if (!game) throw new Error(`${user.name} has no game whose name starts with "${namePrefix}".`);
    return game;
  }

  /** Moves to two days before the next lock, or to the afternoon after it. */
  async advanceTo(phase: DemoPhase): Promise<void> {
    const sam = await this.signIn("Sam");
    if (phase === "live") {
      await this.sendRequest("POST", "/dev/demo/play", sam, { isStoppingLive: true });
      return;
    }
    const { nextRound } = await this.findGame(sam, "Office League");
    if (!nextRound) throw new Error("The demo game Office League has no next round.");
    await this.runJobAt(new Date(Date.parse(nextRound.lockAt) - TIME_BEFORE_LOCK_MS).toISOString());
  }
}

/** Playwright's global set-up. The workers share these servers, so tests must not change a game. */
export default async function startDemoServers() {
  const servers = await Promise.all(
    (["beforeLock", "live"] as const).map(async (phase) => {
      const server = await startApiServer({});
      await new DemoServer(server.url).advanceTo(phase);
      process.env[DEMO_URL_VARIABLES[phase]] = server.url;
      return server;
    }),
  );
  return () => Promise.all(servers.map(({ stop }) => stop()));
}
