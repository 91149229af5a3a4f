import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

import { getButton, getPlayerRow, getText, openTab, pressButton } from "../support/screen";
import { test } from "../support/test";

const REASON = "Her pick reached me before the lock";

async function reinstatePriya(page: Page, expectedConsequence: RegExp): Promise<void> {
  await pressButton(page, "Organiser console");
  await pressButton(page, /Priya/);
  await page.getByRole("radio", { name: "Alive" }).click();
  const dialog = page.getByRole("alertdialog");
  await expect(getText(dialog, expectedConsequence)).toBeVisible();
  await dialog.getByRole("textbox", { name: "Reason" }).fill(REASON);
  await pressButton(dialog, "Put back in");
  await expect(page.getByRole("radio", { name: "Alive" })).toBeChecked();
}

test("reinstating a player updates their status and History", async ({
  server,
  users: { sam, priya, dan },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya, dan]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.pickForFirstGameweek(game, dan, "Everton");
  await server.playFirstGameweek();

  await reinstatePriya(await openApp(sam, `/games/${game.id}`), /Priya will be back in/);

  const page = await openApp(dan, `/games/${game.id}/players`);
  await expect(getPlayerRow(page, "Priya")).toHaveAccessibleName(/Not yet/);
  await openTab(page, "History");
  await expect(getText(page, `“${REASON}”`)).toBeVisible();
});

test("reinstating a player reopens a finished game", async ({
  server,
  users: { sam, priya },
  openApp,
}) => {
  const game = await server.createActiveGame([sam, priya]);
  await server.pickForFirstGameweek(game, sam, "Man City");
  await server.playFirstGameweek();
  const organiserPage = await openApp(sam, `/games/${game.id}`);
  // The organiser has won, so the game opens on the Winner screen.
  await pressButton(organiserPage, "Close");

  await reinstatePriya(organiserPage, /The game will reopen/);

  const page = await openApp(priya, `/games/${game.id}`);
  await expect(getButton(page, "Make pick")).toBeEnabled();
  await openTab(page, "History");
  await expect(getText(page, `“${REASON}”`)).toBeVisible();
});
