import { expect } from "@playwright/test";
import type { Locator, Page, Route } from "@playwright/test";

import { waitUntilLoaded } from "../support/idle";
import { getButton, getText, openRoute, openTab, pressButton } from "../support/screen";
import { captureRoute, captureState } from "./support/capture";
import { demoTest as test } from "./support/demo-test";

function listGameRoutes(gameRoute: string) {
  const paths = ["players", "history", "planner", "rounds/20", "recap/20", "organiser"];
  return paths.map((path) => [path.replace("/20", ""), `${gameRoute}/${path}`] as const);
}

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, headers: CORS_HEADERS });
}

for (const state of ["loading", "error"]) {
  test(state, async ({ demo, openApp }) => {
    const isLoading = state === "loading";
    const getPlaceholder = (scope: Page | Locator) =>
      (isLoading
        ? scope.getByRole("progressbar", { name: "Loading" })
        : getButton(scope, "Try again")
      ).first();
    const sam = await demo.signIn("Sam");
    const game = await demo.findGame(sam, "Office League");
    const otherGame = await demo.findGame(sam, "Sunday");
    const page = await openApp(sam, "/unknown-route");
    await waitUntilLoaded(page);
    // The user and one game still load, so that each of the game's tabs shows its own state.
    await page.route(
      ({ pathname }) =>
        pathname.startsWith("/api/") && !pathname.endsWith("/me") && !pathname.endsWith(game.id),
      (route) => (isLoading ? undefined : failRequest(route)),
    );
    await page.addInitScript(() => {
      localStorage.removeItem("query-cache");
      // A request timeout would replace the skeleton with an error.
      Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} });
    });
    await page.goto("/");

    for (const [name, route] of [
      ["home", "/"],
      ["fixtures", "/fixtures"],
      ["inbox", "/inbox"],
      ["insights", "/fixtures/1"],
      ["compare", "/compare"],
      ["create", "/games/new"],
      ["join", `/join/${game.joinCode}`],
      ["claim", "/claim/token"],
      ["game", `/games/${otherGame.id}`],
      ...["invite", "rules", "winner"].map((path) => [path, `/games/${otherGame.id}/${path}`]),
      ...listGameRoutes(`/games/${game.id}`),
    ]) {
      if (name !== "home") await openRoute(page, route);
      await expect(getPlaceholder(page)).toBeVisible();
      await captureState(page, `${state}-${name}`, { isLoading });
    }

    await openRoute(page, "/fixtures");
    await openTab(page, "Table");
    await expect(getPlaceholder(page)).toBeVisible();
    await captureState(page, `${state}-table`, { isLoading });

    await openRoute(page, `/games/${game.id}`);
    await pressButton(page, "Make pick");
    await expect(getPlaceholder(page.locator('[aria-modal="true"]'))).toBeVisible();
    await captureState(page, `${state}-pick-sheet`, { isLoading });
  });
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
  for (const [, route] of cachedRoutes) {
    await openRoute(page, route);
    await waitUntilLoaded(page);
  }
  await page.context().setOffline(true);
  for (const [name, route] of cachedRoutes) await captureRoute(page, `offline-${name}`, route);
  await captureRoute(page, "offline-not-cached", `${gameRoute}/rounds/17`);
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
