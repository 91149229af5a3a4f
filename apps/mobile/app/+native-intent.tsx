import { convertLinkToHref, openOverHome } from "@/lib/navigation";
import { getSessionStatus, savePendingHref } from "@/lib/session";

/** Returns the link for the router to open, or null if it is handled here. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (initial) return path;
  const href = convertLinkToHref(path);
  if (getSessionStatus() !== "signedIn") {
    // Held back, so that the user stays on the current step of sign-in.
    savePendingHref(href);
    return null;
  }
  if (!href.startsWith("/games/")) return path;
  openOverHome(href);
  return null;
}
