import type { components } from "../../packages/api-client/src/generated/schema";
import { getFeedTeam } from "./feed-file";
import type { FeedFile } from "./feed-file";
import { TIMES } from "./times";

export type Schemas = components["schemas"];
type GameOptions = Partial<Schemas["GameInput"]>;

export type Game = Schemas["GameView"];

export interface User {
  name: string;
  token: string;
}

export const GAME_NAME = "The Office Cup";

/** Calls a development server's HTTP API and its /dev routes. */
export class ServerClient {
  constructor(readonly url: string) {}

  async sendRequest<Body>(method: string, path: string, user?: User, body?: object): Promise<Body> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(user && { Authorization: `Bearer ${user.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || "null");
  }

  async setClock(now: string): Promise<void> {
    await this.sendRequest("PUT", "/dev/clock", undefined, { now });
  }

  async savePick(game: Game, user: User, gameweek: number, teamId: number): Promise<void> {
    await this.sendRequest("PUT", `/api/v1/games/${game.id}/picks/${gameweek}`, user, { teamId });
  }

  /** Adds a guest to `game`, and returns the token of a link that takes the guest's entry over. */
  async createClaimToken(game: Game, organiser: User, displayName: string): Promise<string> {
    const path = `/api/v1/games/${game.id}`;
    const guest = await this.sendRequest<Schemas["MemberView"]>(
      "POST",
      `${path}/guests`,
      organiser,
      { displayName },
    );
    const linkPath = `${path}/members/${guest.id}/claim-link`;
    return (await this.sendRequest<Schemas["ClaimLinkView"]>("POST", linkPath, organiser)).token;
  }

  async runJobAt(now: string): Promise<void> {
    await this.setClock(now);
    await this.sendRequest("POST", "/dev/job");
  }
}

/** Arranges a test's state on a server whose clock stands still and whose feed is `feed`. */
export class ServerDriver extends ServerClient {
  constructor(
    url: string,
    readonly feed: FeedFile,
  ) {
    super(url);
  }

  async resetData(): Promise<void> {
    await this.sendRequest("DELETE", "/dev/data");
    await this.runJobAt(TIMES.start);
  }

  /** Locks gameweek 1, finishes its fixtures as 2-1 home wins, and settles it. */
  async playFirstGameweek(): Promise<void> {
    await this.runJobAt(TIMES.oneMinuteAfterLock);
    this.feed.finishFixtures(1);
    await this.runJobAt(TIMES.afterLastFixture);
  }

  async getSignInCode(email: string): Promise<string> {
    const path = `/dev/mail?to=${encodeURIComponent(email)}`;
    const { items } = await this.sendRequest<{ items: { text: string }[] }>("GET", path);
    const code = items[0]?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No sign-in code was mailed to ${email}.`);
    return code;
  }

  async createUser(name: string): Promise<User> {
    const email = `${name.toLowerCase().replaceAll(" ", ".")}@example.com`;
    await this.sendRequest("POST", "/api/v1/auth/codes", undefined, { email });
    const credentials = { email, code: await this.getSignInCode(email) };
    const { token } = await this.sendRequest<Schemas["Session"]>(
      "POST",
      "/api/v1/auth/sessions",
      undefined,
      credentials,
    );
    await this.sendRequest("PATCH", "/api/v1/me", { name, token }, { displayName: name });
    return { name, token };
  }

  /** Creates an open game. The first of `players` organises it, and the others join. */
  async createGame(players: [User, ...User[]], options: GameOptions = {}): Promise<Game> {
    const [organiser, ...others] = players;
    const body = { name: GAME_NAME, joinDeadline: TIMES.joinDeadline, ...options };
    const game = await this.sendRequest<Game>("POST", "/api/v1/games", organiser, body);
    for (const player of others) {
      await this.sendRequest("POST", `/api/v1/invites/${game.joinCode}/accept`, player);
    }
    return game;
  }

  async createActiveGame(players: [User, ...User[]], options: GameOptions = {}): Promise<Game> {
    const game = await this.createGame(players, options);
    await this.runJobAt(TIMES.joinDeadline);
    return game;
  }

  async pickForFirstGameweek(game: Game, user: User, teamName: string): Promise<void> {
    await this.savePick(game, user, 1, getFeedTeam(teamName).code);
  }

  async listFirstRoundTeamIds(game: Game, user: User): Promise<(number | null)[]> {
    const path = `/api/v1/games/${game.id}/rounds/1`;
    const { picks } = await this.sendRequest<Schemas["RoundView"]>("GET", path, user);
    return picks.map(({ teamId }) => teamId);
  }
}
