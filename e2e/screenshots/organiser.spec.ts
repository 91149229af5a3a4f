import { openRoute, openTab, pressButton } from "../support/screen";
import { captureOverlay, captureRoute, captureState, closeOverlay } from "./support/capture";
import { demoTest as test } from "./support/demo-test";

test("console", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  await captureRoute(page, "console-members", `${await getGameRoute("Office League")}/organiser`);
  await openTab(page, "Audit log");
  await captureState(page, "console-audit-log");
  await openTab(page, "Rules");
  await captureState(page, "console-rules");
  await captureOverlay(page, "console-announcement", /^Post an announcement/);
  await captureOverlay(page, "console-void-round", /^Void gameweek/);
  await captureOverlay(page, "console-shared-win", /^End as a shared win/);
});

test("console-member", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  await openRoute(page, `${await getGameRoute("Office League")}/organiser`);
  await pressButton(page, /^Aoife/);
  await captureState(page, "console-member-page");
  await page.getByRole("radio", { name: "Eliminated" }).click();
  await captureState(page, "console-member-status-dialog");
  await closeOverlay(page);
  await captureOverlay(page, "console-member-override", "Override gameweek 20");
  await captureOverlay(page, "console-member-handover", /^Hand the game over/);
  await pressButton(page, "Back");
  await page.getByPlaceholder("Search names and notes").fill("Nobody");
  await captureState(page, "console-member-no-match");
  await page.getByPlaceholder("Search names and notes").fill("Grandad");
  await pressButton(page, /^Grandad.*Alive/);
  await captureState(page, "console-member-guest");
  await captureOverlay(page, "console-member-pick-entry", /^Change pick/);
});

test("console-open", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  const route = `${await getGameRoute("Family Cup")}/organiser`;
  await captureRoute(page, "console-open-members", route, { isScrolledToEnd: true });
  await captureOverlay(page, "console-open-add-guest", "Add a player without the app");
  await captureOverlay(page, "console-open-cancel", "Cancel game");
  await openTab(page, "Rules");
  await captureOverlay(page, "console-open-reset-code", /^Reset the join code/);
  await captureRoute(page, "console-open-edit", `${route}/edit`);
});

test("console-finished", async ({ openDemo }) => {
  const { page, getGameRoute } = await openDemo("Priya");
  const route = `${await getGameRoute("Autumn Run")}/organiser`;
  await captureRoute(page, "console-finished-members", route);
  await captureRoute(page, "console-finished-play-again", `${route}/play-again`);
});
