import { screen } from "@testing-library/react-native";

import { enterText, pressButton } from "../support/actions";
import { buildUser } from "../support/builders/user";
import { server } from "../support/stub-server";

export function stubSignIn(user = buildUser()) {
  server.reply("post", "/auth/codes", { expiresInSeconds: 600, resendInSeconds: 60 });
  server.reply("post", "/auth/sessions", { token: "new-token", user });
  server.reply("get", "/me", user);
  server.reply("patch", "/me", { ...user, displayName: "Sam" });
}

export async function enterEmail(email: string) {
  await enterText("Your e-mail address", email);
  await pressButton("Send me a code");
}

export async function enterCode(code: string) {
  await enterText("6-digit code", code);
}

export async function enterName(name: string) {
  await enterText("Display name", name);
  await pressButton("Continue");
}

export async function signIn() {
  await enterEmail("sam@example.com");
  await enterCode("123456");
}

export function findHomeTab() {
  return screen.findByRole(/^(tab|button)$/, { name: "Games", selected: true });
}
