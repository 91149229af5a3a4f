import { expect } from "@playwright/test";
import type { Page, Request } from "@playwright/test";

const IDLE_DURATION_MS = 200;

const pendingRequests = new WeakMap<Page, Set<Request>>();

export function trackRequests(page: Page): void {
  const requests = new Set<Request>();
  pendingRequests.set(page, requests);
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  page.on("domcontentloaded", () => requests.clear());
}

/** Resolves when no element has been added or removed for `IDLE_DURATION_MS`. */
export function waitUntilRendered(page: Page): Promise<void> {
  return page.evaluate(async (durationMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { childList: true, subtree: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

/** Resolves when the app has rendered a screen, with no skeleton and no request in flight. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.locator("#root")).toContainText(/\w/);
  await expect(async () => {
    await waitUntilRendered(page);
    expect([...(pendingRequests.get(page) ?? [])].map((request) => request.url())).toEqual([]);
    expect(await getSkeleton(page).count()).toBe(0);
  }).toPass({ timeout: 60_000, intervals: [0] });
}

export function getSkeleton(page: Page) {
  return page.locator('[aria-label="Loading"]').filter({ visible: true });
}
