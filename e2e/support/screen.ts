import { expect } from "@playwright/test";
import type { Locator, Page } from "@playwright/test";

import type { ServerDriver } from "./server-driver";

type Scope = Page | Locator;

/** Screens lower in the navigation stack stay in the document, so hidden matches are excluded. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getHeading(scope: Scope, name: string): Locator {
  return scope.getByRole("heading", { name, exact: true });
}

export async function pressButton(scope: Scope, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** A row of the Players tab. Its accessible name holds the member's status. */
export function getPlayerRow(page: Page, displayName: string): Locator {
  return getButton(page, new RegExp(`^${displayName}\\b`));
}

export function getTeamOption(page: Page, teamName: string): Locator {
  return page.getByRole("radio", { name: new RegExp(`^${teamName},`) });
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Your e-mail address" }).fill(email);
  await pressButton(page, "Send me a code");
  await expect(getHeading(page, "Check your e-mail")).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}

export async function signUp(page: Page, server: ServerDriver, name: string): Promise<void> {
  const email = `${name.toLowerCase()}@example.com`;
  await requestCode(page, email);
  await enterCode(page, await server.getSignInCode(email));
  await page.getByRole("textbox", { name: "Display name" }).fill(name);
  await pressButton(page, "Continue");
}

export function readPersistedCache(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.getItem("query-cache") ?? "");
}

/** Navigates as the browser's history buttons do, which is faster than loading the app again. */
export async function openRoute(page: Page, route: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, route);
}
