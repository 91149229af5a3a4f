import path from "node:path";

import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

import { listAccessibilityViolations } from "../../support/accessibility";
import { waitUntilLoaded, waitUntilRendered } from "../../support/idle";
import { ROOT_DIRECTORY } from "../../support/processes";
import { openRoute, pressButton } from "../../support/screen";
import { listLayoutFaults, listSmallTargets } from "./layout-faults";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const REGULAR_VIEWPORT = { width: 390, height: 844 };
/** A common Android width, and about the narrowest that gets the regular layout. */
const MEDIUM_VIEWPORT = { width: 360, height: 780 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

interface CaptureOptions {
  /** The state is a skeleton, so its requests never finish. */
  isLoading?: boolean;
  isScrolledToEnd?: boolean;
}

function scrollToEnd(): void {
  for (const element of Array.from(document.querySelectorAll("div"))) {
    if (getComputedStyle(element).overflowY === "auto") element.scrollTop = element.scrollHeight;
  }
}

/** Saves the page as NAME.light, NAME.dark and NAME.small, and checks its access and layout. */
export async function captureState(
  page: Page,
  name: string,
  { isLoading, isScrolledToEnd }: CaptureOptions = {},
): Promise<void> {
  async function saveImage(variant: string) {
    await (isLoading ? waitUntilRendered(page) : waitUntilLoaded(page));
    if (isScrolledToEnd) {
      await page.evaluate(scrollToEnd);
      await waitUntilRendered(page);
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
  }

  if (!isLoading) {
    await waitUntilLoaded(page);
    // No request is in flight between two retries, but a button still shows its spinner.
    await expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  }
  await saveImage("light");
  const faults = [
    ...(await listAccessibilityViolations(page)),
    ...(await page.evaluate(listLayoutFaults)),
  ];

  await page.emulateMedia({ colorScheme: "dark" });
  await saveImage("dark");
  faults.push(...(await listAccessibilityViolations(page, ["color-contrast"])));

  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(MEDIUM_VIEWPORT);
  await waitUntilRendered(page);
  faults.push(...(await page.evaluate(listLayoutFaults)).map((fault) => `at 360 pt, ${fault}`));

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveImage("small");
  faults.push(
    ...(await page.evaluate(listLayoutFaults)),
    ...(await page.evaluate(listSmallTargets)),
  );

  await page.setViewportSize(REGULAR_VIEWPORT);
  expect.soft(faults, name).toEqual([]);
}

export async function captureRoute(
  page: Page,
  name: string,
  route: string,
  options?: CaptureOptions,
): Promise<void> {
  await openRoute(page, route);
  await captureState(page, name, options);
}

/** Presses the button `buttonName`, captures the sheet or dialog that opens, and closes it. */
export async function captureOverlay(page: Page, name: string, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  await captureState(page, name);
  await closeOverlay(page);
}

export async function closeOverlay(page: Page): Promise<void> {
  await page.keyboard.press("Escape");
  await expect(page.locator('[aria-modal="true"]')).toHaveCount(0);
}
