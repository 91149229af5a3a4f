import { router } from "expo-router";

const NAVIGATOR_PARAMETERS = ["initial", "path", "pop", "state"];

/** Goes back, or to the start screen if a deep link left no screen to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * Opens `href` over Home. Use it wherever another game may be on screen: the router does not
 * compare `gameId`, so a plain push from one game's tabs to another's stays in the first game.
 */
export function openOverHome(href: string): void {
  router.dismissTo("/");
  router.push(href);
}

/** Converts `app://join/CODE` or `https://host/join/CODE` to `/join/CODE`. */
export function convertLinkToHref(url: string): string {
  return url.replace(/^(https?:\/\/[^/]*|[\w+.-]+:)?\/*/, "/");
}

/** Removes the parameters that navigators add to a route's href, which are invalid as input. */
export function removeNavigatorParameters(href: string): string {
  const [pathname = "/", query] = href.split("?");
  const parameters = new URLSearchParams(query);
  NAVIGATOR_PARAMETERS.forEach((name) => parameters.delete(name));
  const remainingQuery = parameters.toString();
  return remainingQuery ? `${pathname}?${remainingQuery}` : pathname;
}
