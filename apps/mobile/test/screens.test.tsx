import type { User } from "@stillin/api-client/me";
import { screen } from "@testing-library/react-native";

import { buildAuditEntry } from "./support/builders/audit";
import { buildClaim } from "./support/builders/claim";
import type { GameOverrides } from "./support/builders/game";
import {
  buildTeamStatistics,
  buildUpcomingFixture,
  HULL_STATISTICS,
  stubFixtureInsights,
  stubInsights,
} from "./support/builders/insights";
import { buildInvite } from "./support/builders/invite";
import { buildNotification, stubInbox } from "./support/builders/notification";
import { buildRecap, stubConsole } from "./support/builders/organiser";
import { buildMemberPlan } from "./support/builders/plan";
import { buildRound, buildRoundPick, buildRoundSummary } from "./support/builders/round";
import { buildUser } from "./support/builders/user";
import { advanceTime } from "./support/device";
import { renderApp } from "./support/render-app";
import { routeContext } from "./support/route-context";
import { server } from "./support/stub-server";

interface ScreenCase {
  href: string;
  /** Text that shows only once the screen has its data. */
  text: string | RegExp;
  user?: User | null;
  game?: GameOverrides;
}

const RETRY_DELAY_MS = 2000;
const GAME_HREF = "/games/game-1";
const OPEN_GAME: GameOverrides = { state: "open", joinDeadline: "2027-01-15T18:00:00Z" };
const FINISHED_GAME: GameOverrides = {
  state: "finished",
  endReason: "lastStanding",
  nextRound: null,
  winnerNames: ["Dan"],
};

/** The keys are the route files, without their groups and extension. */
const SCREENS: Record<string, ScreenCase> = {
  welcome: { href: "/welcome", text: "Send me a code", user: null },
  code: { href: "/code?email=sam@example.com", text: /sam@example\.com/, user: null },
  name: { href: "/name", text: "Display name", user: buildUser({ displayName: null }) },
  index: { href: "/", text: "Office League" },
  fixtures: { href: "/fixtures", text: "Hull" },
  inbox: { href: "/inbox", text: "The game has started" },
  settings: { href: "/settings", text: "Sign out" },
  "fixtures/[fixtureId]": { href: "/fixtures/1", text: "4W 2D 4L" },
  compare: { href: "/compare?left=11&right=1", text: /71%/ },
  "claim/[token]": { href: "/claim/token-1", text: /picking for Grandad/ },
  "join/index": { href: "/join", text: "Enter your join code" },
  "join/[code]": { href: "/join/K7M4QX", text: "Family Cup" },
  "games/new": { href: "/games/new", text: "Joining closes" },
  "games/[gameId]/index": { href: GAME_HREF, text: "Make pick" },
  "games/[gameId]/players": { href: `${GAME_HREF}/players`, text: "Zoë" },
  "games/[gameId]/history": { href: `${GAME_HREF}/history`, text: /12 players/ },
  "games/[gameId]/planner": { href: `${GAME_HREF}/planner`, text: "71%" },
  "games/[gameId]/invite": { href: `${GAME_HREF}/invite`, text: "24 joined", game: OPEN_GAME },
  "games/[gameId]/rules": { href: `${GAME_HREF}/rules`, text: /Run by Priya/ },
  "games/[gameId]/rounds/[gameweek]": { href: `${GAME_HREF}/rounds/21`, text: /Alex/ },
  "games/[gameId]/recap/[gameweek]": { href: `${GAME_HREF}/recap/20`, text: /Zoë/ },
  "games/[gameId]/winner": { href: `${GAME_HREF}/winner`, text: /Dan/, game: FINISHED_GAME },
  "games/[gameId]/organiser/index": { href: `${GAME_HREF}/organiser`, text: "Cancel game" },
  "games/[gameId]/organiser/edit": {
    href: `${GAME_HREF}/organiser/edit`,
    text: "Save changes",
    game: OPEN_GAME,
  },
  "games/[gameId]/organiser/members/[memberId]": {
    href: `${GAME_HREF}/organiser/members/dan`,
    text: "Private note",
  },
  "games/[gameId]/organiser/play-again": {
    href: `${GAME_HREF}/organiser/play-again`,
    text: "Create and invite everyone",
    game: FINISHED_GAME,
  },
  "+not-found": { href: "/no/such/route", text: "Go to my games" },
};

/** Routes whose content names teams. */
const TEAM_ROUTES = [
  "index",
  "fixtures",
  "fixtures/[fixtureId]",
  "compare",
  "games/[gameId]/index",
  "games/[gameId]/rounds/[gameweek]",
  "games/[gameId]/winner",
  "games/[gameId]/organiser/members/[memberId]",
];

function stubServer(game?: GameOverrides) {
  const round = buildRound({ picks: [buildRoundPick({ memberId: "alex", displayName: "Alex" })] });
  stubConsole({ game, overview: { canEdit: true, canPlayAgain: true } });
  stubInbox([buildNotification()]);
  stubInsights([buildUpcomingFixture()], [buildTeamStatistics(), HULL_STATISTICS]);
  stubFixtureInsights();
  server.reply("get", "/claims/{token}", buildClaim());
  server.reply("get", "/invites/{code}", buildInvite());
  server.reply("get", "/games/{game_id}/audit", { items: [buildAuditEntry()], nextCursor: null });
  server.reply("get", "/games/{game_id}/plans", buildMemberPlan());
  server.reply("get", "/games/{game_id}/rounds", { items: [buildRoundSummary()] });
  server.reply("get", "/games/{game_id}/rounds/{gameweek}", round);
  server.reply("get", "/games/{game_id}/rounds/{gameweek}/recap", buildRecap());
}

it("has a case for every route", () => {
  const routeNames = routeContext
    .keys()
    .filter((key) => !/_layout|\+native-intent/.test(key))
    .map((key) => key.replaceAll(/^\.\/|\(\w+\)\/|\.tsx$/g, ""));

  expect(new Set(Object.keys(SCREENS))).toEqual(new Set(routeNames));
});

it.each(Object.entries(SCREENS))("renders %s", async (_routeName, { href, text, user, game }) => {
  stubServer(game);
  await renderApp(href, { user });

  expect(screen.queryAllByText(text)).not.toHaveLength(0);
});

it.each(Object.entries(SCREENS).filter(([routeName]) => TEAM_ROUTES.includes(routeName)))(
  "offers a retry on %s when the teams fail to load",
  async (_routeName, { href, game }) => {
    stubServer(game);
    server.fail("get", "/teams", 500, "internal_error");
    await renderApp(href);
    await advanceTime(RETRY_DELAY_MS);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  },
);
