import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

import { listAccessibilityViolations } from "../support/accessibility";
import { waitUntilLoaded } from "../support/idle";
import { enterCode, openRoute, requestCode } from "../support/screen";
import type { Schemas } from "../support/server-driver";
import { test } from "../support/test";

async function expectNoViolations(page: Page): Promise<void> {
  await waitUntilLoaded(page);
  expect.soft(await listAccessibilityViolations(page), page.url()).toEqual([]);
}

test("the sign-in routes have no accessibility violations", async ({ server, openApp }) => {
  const page = await openApp(null);
  await expectNoViolations(page);
  await requestCode(page, "alex@example.com");
  await expectNoViolations(page);
  await enterCode(page, await server.getSignInCode("alex@example.com"));
  await expect(page).toHaveURL(/\/name/);
  await expectNoViolations(page);
});

test("the signed-in routes have no accessibility violations", async ({
  server,
  users: { sam, priya, dan },
  openApp,
}) => {
  test.slow();
  const active = await server.createActiveGame([sam, priya, dan]);
  const finished = await server.createGame([priya, sam], { joinDeadline: "2026-08-19T09:00:00Z" });
  const open = await server.createGame([sam], {
    joinDeadline: "2026-08-28T09:00:00Z",
    startGameweek: 2,
  });
  await server.pickForFirstGameweek(active, sam, "Man City");
  await server.pickForFirstGameweek(active, priya, "Everton");
  await server.pickForFirstGameweek(finished, priya, "Everton");
  await server.playFirstGameweek();
  const fixturesPath = "/api/v1/fixtures?gameweek=2";
  const [fixture] = (await server.sendRequest<Schemas["FixtureList"]>("GET", fixturesPath, sam))
    .items;
  const gamePaths = ["", "/players", "/history", "/planner", "/rules", "/rounds/1", "/recap/1"];
  const page = await openApp(sam);
  await expectNoViolations(page);

  for (const route of [
    "/fixtures",
    "/inbox",
    "/settings",
    `/fixtures/${fixture?.id}`,
    "/compare",
    "/games/new",
    "/join",
    `/join/${open.joinCode}`,
    `/claim/${await server.createClaimToken(open, sam, "Grandad")}`,
    `/games/${open.id}/invite`,
    `/games/${open.id}/organiser/edit`,
    `/games/${finished.id}/winner`,
    ...gamePaths.map((path) => `/games/${active.id}${path}`),
    `/games/${active.id}/organiser`,
    `/games/${active.id}/organiser/members/${active.me.memberId}`,
    `/games/${active.id}/organiser/play-again`,
    "/unknown-route",
  ]) {
    await openRoute(page, route);
    await expectNoViolations(page);
  }
});
