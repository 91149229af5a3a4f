import { expect } from "@playwright/test";
import type { Route } from "@playwright/test";

import { getSkeleton, waitUntilLoaded } from "../support/idle";
import { getButton, openRoute } from "../support/screen";
import { captureRoute, captureState } from "./support/capture";
import { demoTest as test } from "./support/demo-test";

function listGameRoutes(gameRoute: string) {
  const paths = ["players", "history", "planner", "rounds/20", "recap/20", "organiser"];
  return paths.map((path) => [path.replace("/20", ""), `${gameRoute}/${path}`] as const);
}

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });
}

for (const state of ["loading", "error"]) {
  test(state, async ({ demo, openApp }) => {
    const isLoading = state === "loading";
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
      ["game", `/games/${otherGame.id}`],
      ...listGameRoutes(`/games/${game.id}`),
    ]) {
      if (name !== "home") await openRoute(page, route);
      await expect(
        (isLoading ? getSkeleton(page) : getButton(page, "Try again")).first(),
      ).toBeVisible();
      await captureState(page, `${state}-${name}`, { isLoading });
    }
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
    planner: `${gameRoute}/planner`,
    organiser: `${gameRoute}/organiser`,
  });
  for (const [, route] of cachedRoutes) {
    await openRoute(page, route);
    await waitUntilLoaded(page);
  }
  await page.context().setOffline(true);
  for (const [name, route] of cachedRoutes) await captureRoute(page, `offline-${name}`, route);
  await captureRoute(page, "offline-not-cached", `${gameRoute}/rounds/17`);
});
