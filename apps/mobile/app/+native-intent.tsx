import { convertLinkToHref } from "@/lib/navigation";
import { getSessionStatus, savePendingHref } from "@/lib/session";

/** Holds back a link that arrives during sign-in, so that the user stays on the current step. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (initial || getSessionStatus() === "signedIn") return path;
  savePendingHref(convertLinkToHref(path));
  return null;
}
