import path from "node:path";

import type { Page } from "@playwright/test";

import { waitUntilLoaded } from "../support/idle";
import { ROOT_DIRECTORY } from "../support/processes";
import { openRoute, pressButton } from "../support/screen";
import { closeOverlay } from "./support/capture";
import { demoTest as test } from "./support/demo-test";

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "docs/images/screens.png");
const STYLE = `
  body { margin: 0; display: flex; gap: 32px; padding: 44px; background: #d9d6cc; }
  img { border: 7px solid #17160f; border-radius: 30px; background: #17160f; }`;

async function renderPhone(page: Page): Promise<string> {
  await waitUntilLoaded(page);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`;
}

test.use({ viewport: { width: 390, height: 800 } });

test("readme", async ({ openDemo, page: sheet }) => {
  const { page, getGameRoute } = await openDemo("Sam");
  const route = await getGameRoute("Office League");
  const phones = [await renderPhone(page)];

  await page.emulateMedia({ colorScheme: "dark" });
  await pressButton(page, "Make pick");
  await page.getByRole("radio").first().click();
  phones.push(await renderPhone(page));
  await closeOverlay(page);

  await page.emulateMedia({ colorScheme: "light" });
  await openRoute(page, `${route}/history`);
  phones.push(await renderPhone(page));

  await openRoute(page, `${await getGameRoute("Autumn Run")}/winner`);
  phones.push(await renderPhone(page));

  await sheet.setViewportSize({ width: 1800, height: 902 });
  await sheet.setContent(`<style>${STYLE}</style>${phones.join("")}`);
  await sheet.screenshot({ path: OUTPUT_PATH });
});
