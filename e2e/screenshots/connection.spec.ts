import { expect } from "@playwright/test";
import type { Locator, Page, Route } from "@playwright/test";

import { waitUntilLoaded } from "../support/idle";
import { getButton, getText, openRoute, openTab, pressButton } from "../support/screen";
import { captureRoute, captureState } from "./support/capture";
import { demoTest as test } from "./support/demo-test";

type NamedRoute = readonly [name: string, route: string];

function listGameRoutes(gameRoute: string) {
  const paths = ["players", "history", "planner", "rounds/20", "recap/20", "organiser"];
  return paths.map((path) => [path.replace("/20", ""), `${gameRoute}/${path}`] as const);
}

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, headers: CORS_HEADERS });
}

for (const state of ["loading", "error"]) {
  const isLoading = state === "loading";
  const getPlaceholder = (scope: Page | Locator) =>
    (isLoading
      ? scope.getByRole("progressbar", { name: "Loading" })
      : getButton(scope, "Try again")
    ).first();

  /** Restarts the app with an empty cache, and holds or fails each request that `isBlocked`. */
  async function restartBlocked(page: Page, isBlocked: (pathname: string) => boolean) {
    await waitUntilLoaded(page);
    await page.route(
      ({ pathname }) => pathname.startsWith("/api/") && isBlocked(pathname),
      (route) => (isLoading ? undefined : failRequest(route)),
    );
    await page.addInitScript(() => {
      localStorage.removeItem("query-cache");
      // A request timeout would replace the skeleton with an error.
      Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} });
    });
    await page.goto("/");
    await expect(getPlaceholder(page)).toBeVisible();
  }

  async function capturePlaceholders(page: Page, routes: NamedRoute[]) {
    for (const [name, route] of routes) {
      if (route !== "/") await openRoute(page, route);
      await expect(getPlaceholder(page)).toBeVisible();
      await captureState(page, `${state}-${name}`, { isLoading });
    }
  }

  test(state, async ({ demo, openApp }) => {
    const sam = await demo.signIn("Sam");
    const game = await demo.findGame(sam, "Office League");
    const otherGame = await demo.findGame(sam, "Sunday");
    const page = await openApp(sam, "/unknown-route");
    // The user, the teams and one game still load, so that each of its tabs shows its own state.
    const loadedPaths = ["/me", "/teams", game.id];
    await restartBlocked(page, (pathname) => !loadedPaths.some((path) => pathname.endsWith(path)));

    await capturePlaceholders(page, [
      ["home", "/"],
      ["fixtures", "/fixtures"],
      ["inbox", "/inbox"],
      ["insights", "/fixtures/1"],
      ["compare", "/compare"],
      ["create", "/games/new"],
      ["join", `/join/${game.joinCode}`],
      ["claim", "/claim/token"],
      ["game", `/games/${otherGame.id}`],
      ...["invite", "rules", "winner"].map(
        (path) => [path, `/games/${otherGame.id}/${path}`] as const,
      ),
      ...listGameRoutes(`/games/${game.id}`),
    ]);

    await openRoute(page, "/fixtures");
    await openTab(page, "Table");
    await expect(getPlaceholder(page)).toBeVisible();
    await captureState(page, `${state}-table`, { isLoading });

    await openRoute(page, `/games/${game.id}`);
    await pressButton(page, "Make pick");
    await expect(getPlaceholder(page.locator('[aria-modal="true"]'))).toBeVisible();
    await captureState(page, `${state}-pick-sheet`, { isLoading });
  });

  test(`${state}-forms`, async ({ demo, openApp }) => {
    const sam = await demo.signIn("Sam");
    const game = await demo.findGame(sam, "Office League");
    const page = await openApp(sam, "/unknown-route");
    await restartBlocked(page, () => true);
    await capturePlaceholders(page, [
      ["forms-settings", "/settings"],
      ["forms-member", `/games/${game.id}/organiser/members/${game.me.memberId}`],
      ["forms-edit", `/games/${game.id}/organiser/edit`],
      ["forms-play-again", `/games/${game.id}/organiser/play-again`],
    ]);
  });

  test(`${state}-teams`, async ({ demo, openApp }) => {
    const sam = await demo.signIn("Sam");
    const game = await demo.findGame(sam, "Office League");
    const page = await openApp(sam, "/unknown-route");
    await restartBlocked(page, (pathname) => pathname.endsWith("/teams"));
    await capturePlaceholders(page, [
      ["teams-home", "/"],
      ["teams-fixtures", "/fixtures"],
      ["teams-game", `/games/${game.id}`],
    ]);
  });
}

/** Caches each of `routes`, then goes offline and captures it. */
async function captureOffline(page: Page, routes: NamedRoute[]) {
  for (const [, route] of routes) {
    await openRoute(page, route);
    await waitUntilLoaded(page);
  }
  await page.context().setOffline(true);
  for (const [name, route] of routes) await captureRoute(page, `offline-${name}`, route);
}

test("offline", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  const gameRoute = await getGameRoute("Office League");
  const cachedRoutes = Object.entries({
    home: "/",
    fixtures: "/fixtures",
    inbox: "/inbox",
    settings: "/settings",
    game: gameRoute,
    insights: "/fixtures/1",
    rules: `${gameRoute}/rules`,
    ...Object.fromEntries(listGameRoutes(gameRoute)),
  });
  await captureOffline(page, cachedRoutes);
  await captureRoute(page, "offline-not-cached", `${gameRoute}/rounds/17`);
});

test("offline-organiser", async ({ openDemo }) => {
  const sam = await openDemo("Sam");
  const { id, me } = await sam.findGame("Office League");
  const openGameRoute = await sam.getGameRoute("Family Cup");
  await captureOffline(sam.page, [
    ["organiser-member", `/games/${id}/organiser/members/${me.memberId}`],
    ["organiser-edit", `${openGameRoute}/organiser/edit`],
    ["organiser-invite", `${openGameRoute}/invite`],
    ["organiser-create", "/games/new"],
  ]);

  const priya = await openDemo("Priya");
  const finishedGameRoute = await priya.getGameRoute("Autumn Run");
  await captureOffline(priya.page, [
    ["organiser-play-again", `${finishedGameRoute}/organiser/play-again`],
  ]);
});

test("offline-newcomer", async ({ demo, openDemo }) => {
  const { joinCode } = await demo.findGame(await demo.signIn("Sam"), "Family Cup");
  const { page } = await openDemo("Alex");
  await captureOffline(page, [
    ["newcomer-join", `/join/${joinCode}`],
    ["newcomer-compare", "/compare"],
  ]);
  await captureRoute(page, "offline-newcomer-claim", "/claim/token");
  await openRoute(page, "/fixtures");
  await openTab(page, "Table");
  await captureState(page, "offline-newcomer-table");
});

test("offline-sign-in", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole("textbox", { name: "Your e-mail address" }).fill("alex@example.com");
  await page.context().setOffline(true);
  await pressButton(page, "Send me a code");
  await expect(getText(page, /^Can't reach Still In/)).toBeVisible();
  await captureState(page, "offline-sign-in");
});

test("failed-save", async ({ openDemo }) => {
  const { page } = await openDemo("Sam");
  await page.route("**/picks/21", failRequest);
  await getButton(page, "Make pick").first().click();
  await page.getByRole("radio").first().click();
  await pressButton(page, /^Confirm /);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "failed-save-pick");
});

test("crash", async ({ openDemo }) => {
  const { page } = await openDemo("Sam");
  await page.route("**/fixtures/1/insights", (route) =>
    route.fulfill({ json: {}, headers: CORS_HEADERS }),
  );
  await openRoute(page, "/fixtures/1");
  await expect(getText(page, /^This screen couldn't be shown/)).toBeVisible();
  await captureState(page, "crash");
});
