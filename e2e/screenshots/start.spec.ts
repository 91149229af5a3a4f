import { expect } from "@playwright/test";

import { waitUntilLoaded } from "../support/idle";
import {
  enterCode,
  getText,
  openRoute,
  openTab,
  pressButton,
  requestCode,
} from "../support/screen";
import { test } from "../support/test";
import { captureOverlay, captureRoute, captureState } from "./support/capture";
import { demoTest } from "./support/demo-test";
import { setMemberStatus } from "./support/scenario";

const MAX_PLAYER_COUNT = 100;

test("sign-in", async ({ server, openApp }) => {
  const page = await openApp(null);
  await captureState(page, "sign-in-welcome");
  await pressButton(page, "Send me a code");
  await captureState(page, "sign-in-invalid-address");
  await requestCode(page, "alex@example.com");
  await captureState(page, "sign-in-code");
  const code = await server.getSignInCode("alex@example.com");
  await enterCode(page, code === "111111" ? "222222" : "111111");
  await captureState(page, "sign-in-wrong-code");
  await enterCode(page, code);
  await expect(page).toHaveURL(/\/name/);
  await captureState(page, "sign-in-name");
});

demoTest("new-user", async ({ openDemo }) => {
  const { page } = await openDemo("Alex");
  await captureState(page, "new-user-home");
  await openTab(page, /Inbox/);
  await captureState(page, "new-user-inbox");
  await captureRoute(page, "new-user-unknown-link", "/unknown-route");
});

demoTest("create", async ({ openDemo }) => {
  const { page } = await openDemo("Alex");
  await pressButton(page, "Create game");
  await captureState(page, "create-form");
  await captureOverlay(page, "create-gameweek-sheet", /^First gameweek/);
  await captureOverlay(page, "create-deadline-sheet", /^Joining closes/);
  await pressButton(page, "Create game");
  await captureState(page, "create-invalid-name");
  await page.getByRole("textbox", { name: "Game name" }).fill("Family Cup");
  await captureOverlay(page, "create-discard-dialog", "Back");
});

demoTest("join", async ({ demo, openDemo }) => {
  const sam = await demo.signIn("Sam");
  const openGame = await demo.findGame(sam, "Family Cup");
  const activeGame = await demo.findGame(sam, "Office League");
  const { page } = await openDemo("Alex");
  await captureRoute(page, "join-code", "/join");
  await captureRoute(page, "join-preview", `/join/${openGame.joinCode}`);
  await captureRoute(page, "join-deadline-passed", `/join/${activeGame.joinCode}`);
  await captureRoute(page, "join-unknown-code", "/join/ZZZZZZ");
});

test("join-refused", async ({ server, users: { sam, priya, dan }, openApp }) => {
  const fullGame = await server.createGame([sam], { name: "Big Sweep" });
  for (let number = 2; number <= MAX_PLAYER_COUNT; number++) {
    const guest = { displayName: `Guest ${number}` };
    await server.sendRequest("POST", `/api/v1/games/${fullGame.id}/guests`, sam, guest);
  }
  const cancelledGame = await server.createGame([sam]);
  const reason = "Set up by mistake";
  await server.sendRequest("POST", `/api/v1/games/${cancelledGame.id}/cancel`, sam, { reason });
  const formerGame = await server.createGame([priya, dan]);
  await setMemberStatus(server, formerGame, priya, dan, { status: "removed", reason });

  const page = await openApp(dan, "/join");
  await waitUntilLoaded(page);
  for (const [name, { joinCode }, message] of [
    ["full", fullGame, /^This game is full/],
    ["cancelled", cancelledGame, /^This game was cancelled/],
    ["removed", formerGame, /^The organiser removed you/],
  ] as const) {
    await openRoute(page, `/join/${joinCode}`);
    await expect(getText(page, message)).toBeVisible();
    await captureState(page, `join-refused-${name}`);
  }
});

demoTest("invite", async ({ openDemo }) => {
  const { page, findGame, getGameRoute } = await openDemo("Sam");
  const { id, joinCode } = await findGame("Family Cup");
  await page.context().grantPermissions(["clipboard-write"]);
  await captureRoute(page, "invite-closed", `${await getGameRoute("Office League")}/invite`);
  await captureRoute(page, "invite-already-member", `/join/${joinCode}`);
  await captureRoute(page, "invite-open", `/games/${id}/invite`);
  await pressButton(page, "Copy code");
  await captureState(page, "invite-toast");
});

test("claim", async ({ server, users: { sam, dan }, openApp }) => {
  const game = await server.createGame([sam]);
  const page = await openApp(dan, `/claim/${await server.createClaimToken(game, sam, "Grandad")}`);
  await captureState(page, "claim-offer");
  await captureRoute(page, "claim-unknown-link", "/claim/unknown");
});

demoTest("settings", async ({ demo, openApp }) => {
  const sam = await demo.signIn("Sam");
  const page = await openApp(sam);
  await captureState(page, "settings-permission-card");
  await pressButton(page, "Turn on reminders");
  await openTab(page, /Inbox/);
  await captureState(page, "settings-inbox");
  await openRoute(page, "/settings");
  await captureState(page, "settings-top");
  await captureState(page, "settings-end", { isScrolledToEnd: true });
  await captureOverlay(page, "settings-name", /^Display name/);
  await captureOverlay(page, "settings-sign-out", "Sign out");
  await captureOverlay(page, "settings-delete-account", "Delete account");

  const deniedPage = await openApp(sam, "/settings", { notificationPermission: "denied" });
  await captureState(deniedPage, "settings-permission-denied");
});
