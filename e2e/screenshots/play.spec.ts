import { expect } from "@playwright/test";

import { getButton, openRoute, openTab, pressButton } from "../support/screen";
import type { Schemas } from "../support/server-driver";
import { captureOverlay, captureRoute, captureState, closeOverlay } from "./support/capture";
import { demoTest as test } from "./support/demo-test";

test("home", async ({ openDemo }) => {
  for (const [name, loginName] of Object.entries({
    player: "Sam",
    organiser: "Priya",
    out: "Dan",
  })) {
    const { page } = await openDemo(loginName);
    await captureState(page, `home-${name}`);
    await captureState(page, `home-${name}-end`, { isScrolledToEnd: true });
  }
});

test("pick", async ({ openDemo }) => {
  const { page } = await openDemo("Sam");
  await getButton(page, "Make pick").first().click();
  await page.getByRole("radio").first().click();
  await captureState(page, "pick-sheet");
  await captureState(page, "pick-sheet-end", { isScrolledToEnd: true });
});

test("pick-change", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Priya");
  await openRoute(page, await getGameRoute("Office League"));
  await pressButton(page, "Change");
  await expect(page.getByRole("radio", { checked: true })).toBeInViewport({ ratio: 1 });
  await captureState(page, "pick-change");
});

test("game", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  const route = await getGameRoute("Office League");
  await captureRoute(page, "game-players", `${route}/players`);
  await captureOverlay(page, "game-player-sheet", /^Priya/);
  await captureState(page, "game-players-end", { isScrolledToEnd: true });
  await openTab(page, "History");
  await captureState(page, "game-history");
  await captureRoute(page, "game-round", `${route}/rounds/19`);
  await captureRoute(page, "game-recap", `${route}/recap/20`);
  await captureRoute(page, "game-rules", `${route}/rules`);
  await captureRoute(page, "game-history-empty", `${await getGameRoute("Family Cup")}/history`);
});

test("member-states", async ({ openDemo }) => {
  const priya = await openDemo("Priya");
  const byeRoute = await priya.getGameRoute("Parkrun");
  const voidRoute = await priya.getGameRoute("School Gates");
  await captureRoute(priya.page, "member-states-bye-round", `${byeRoute}/rounds/20`);
  await captureRoute(priya.page, "member-states-void-history", `${voidRoute}/history`);
  await captureRoute(priya.page, "member-states-void-round", `${voidRoute}/rounds/20`);
  await captureRoute(priya.page, "member-states-no-recap", `${voidRoute}/recap/20`);
  await captureRoute(
    priya.page,
    "member-states-leave",
    `${await priya.getGameRoute("Family")}/rules`,
    { isScrolledToEnd: true },
  );
  await captureOverlay(priya.page, "member-states-leave-dialog", "Leave game");

  const { page, getGameRoute } = await openDemo("Dan");
  await captureRoute(page, "member-states-lives", `${await getGameRoute("Second Chance")}/players`);
  await captureRoute(
    page,
    "member-states-out-planner",
    `${await getGameRoute("Pub Quiz")}/planner`,
  );
});

test("planner", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  await captureRoute(page, "planner-grid", `${await getGameRoute("Office League")}/planner`);
  await captureOverlay(page, "planner-suggestion", "Suggest");
  await captureOverlay(page, "planner-editor", /^Gameweek 22: /);
});

test("fixtures", async ({ openDemo }) => {
  const { page } = await openDemo("Sam");
  await openTab(page, "Fixtures");
  await captureState(page, "fixtures-matches");
  await openTab(page, "Table");
  await captureState(page, "fixtures-table");
  await openTab(page, "Matches");
  await getButton(page, / v /).first().click();
  await captureState(page, "fixtures-insights");
  await pressButton(page, "Compare next 5 fixtures");
  await captureState(page, "fixtures-compare");
  await getButton(page, /^Change /)
    .first()
    .click();
  await captureState(page, "fixtures-compare-sheet");
  await closeOverlay(page);
});

test.describe(() => {
  test.use({ phase: "live" });

  test("live", async ({ demo, openDemo }) => {
    const { page, user, getGameRoute } = await openDemo("Sam");
    await captureState(page, "live-home");
    await captureRoute(page, "live-no-pick", await getGameRoute("Office League"));
    await captureRoute(page, "live-repick", await getGameRoute("Sunday"));
    await captureOverlay(page, "live-repick-sheet", "Pick again");
    await captureRoute(page, "live-fixtures", "/fixtures");
    const path = "/api/v1/fixtures?gameweek=21";
    const { items } = await demo.sendRequest<Schemas["FixtureList"]>("GET", path, user);
    for (const status of ["live", "postponed"]) {
      const fixture = items.find((each) => each.status === status);
      await captureRoute(page, `live-insights-${status}`, `/fixtures/${fixture?.id}`);
    }
  });

  test("live-picked", async ({ openDemo }) => {
    const { page, getGameRoute } = await openDemo("Priya");
    const route = await getGameRoute("Office League");
    await captureState(page, "live-picked-home");
    await captureRoute(page, "live-picked-postponed", route);
    await openTab(page, "Players");
    await captureState(page, "live-picked-players");
    await captureRoute(page, "live-picked-score", await getGameRoute("Parkrun"));
    await captureRoute(page, "live-picked-round", `${route}/rounds/21`);
  });
});
