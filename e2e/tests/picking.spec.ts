import { expect } from "@playwright/test";

import { getFeedTeam } from "../support/feed-file";
import { getButton, getTeamOption, getText, pressButton } from "../support/screen";
import { test } from "../support/test";
import { TIMES } from "../support/times";

test("a pick takes three taps from launch, with no scrolling", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  const page = await openApp(sam);

  const firstTeam = page
    .getByRole("radiogroup", { name: "Teams you can pick" })
    .getByRole("radio")
    .first();
  for (const target of [getButton(page, "Make pick"), firstTeam, getButton(page, /^Confirm ./)]) {
    // A click scrolls its target into view, so the position is checked first.
    await expect(target).toBeInViewport({ ratio: 0.99 });
    await target.click();
  }

  await expect(getText(page, /^Pick saved: /)).toBeVisible();
  expect(await server.listFirstRoundTeamIds(game, sam)).toHaveLength(1);
});

test("a team used in gameweek 1 is disabled in gameweek 2", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.pickForFirstGameweek(game, priya, "Everton");
  await server.playFirstGameweek();
  const page = await openApp(sam, `/games/${game.id}`);

  await pressButton(page, "Make pick");

  await expect(getTeamOption(page, "Man City")).toBeDisabled();
  await expect(getTeamOption(page, "Man City")).toContainText("Used this cycle");
  await expect(getTeamOption(page, "Everton")).toBeEnabled();
});

test("a change one minute after the lock is refused and the pick stands", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  const page = await openApp(sam, `/games/${game.id}`);
  await pressButton(page, "Change");
  await getTeamOption(page, "Arsenal").click();
  // The lock passes while the request is in flight. Any earlier, the app might disable Confirm.
  await page.route("**/picks/1", async (route) => {
    await server.setClock(TIMES.oneMinuteAfterLock);
    await route.continue();
  });

  await pressButton(page, "Confirm Arsenal");

  await expect(
    getText(page, "Picks are locked for this gameweek, so nothing was changed."),
  ).toBeVisible();
  expect(await server.listFirstRoundTeamIds(game, sam)).toEqual([getFeedTeam("Man City").code]);
});

const SERVER_TIME = new Date("2026-08-21T06:17:10Z");
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;
const DEVICES = [
  { name: "in Sydney", timeZone: "Australia/Sydney", deviceTime: SERVER_TIME, lockTime: "20:30" },
  {
    name: "whose clock is two hours slow",
    deviceTime: new Date(SERVER_TIME.getTime() - TWO_HOURS_MS),
    lockTime: "11:30",
  },
];

for (const { name, lockTime, ...device } of DEVICES) {
  test(`a phone ${name} counts down in server time`, async ({
    server,
    users: { sam, priya },
    openApp,
  }) => {
    const game = await server.createActiveGame([sam, priya]);
    await server.setClock(SERVER_TIME.toISOString());

    const page = await openApp(sam, `/games/${game.id}`, device);

    await expect(page.getByRole("timer")).toHaveText("1d 04h 12m");
    await expect(getText(page, `Picks lock tomorrow, ${lockTime}`)).toBeVisible();
  });
}
