import { clearCache } from "@stillin/api-client";
import { deleteCurrentSession } from "@stillin/api-client/auth";
import type { Session } from "@stillin/api-client/auth";
import { getCachedUser, setCachedUser, useMe } from "@stillin/api-client/me";
import type { User } from "@stillin/api-client/me";
import { create } from "zustand";

import type { TokenStorage } from "./adapters/types";

type SessionStatus = "signedOut" | "needsName" | "signedIn";

interface SessionState {
  token: string | null;
  /** The route to open after sign-in: a deep link, or the screen on which a session expired. */
  pendingHref: string | null;
  /** True from a deliberate sign-out until the guard has left the screen that requested it. */
  isSigningOut: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  pendingHref: null,
  isSigningOut: false,
}));

function deriveStatus(token: string | null, user: User | undefined): SessionStatus {
  if (token === null) return "signedOut";
  return user?.displayName === null ? "needsName" : "signedIn";
}

export function getSessionStatus(): SessionStatus {
  return deriveStatus(useSessionStore.getState().token, getCachedUser());
}

export function useSessionStatus(): SessionStatus {
  const token = useSessionStore((state) => state.token);
  const { data: user } = useMe({ enabled: token !== null });
  return deriveStatus(token, user);
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token === null) await clearCache();
  useSessionStore.setState({ token });
}

export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.setToken(session.token);
  // A write that completed after the previous sign-out may have refilled the cache.
  await clearCache();
  setCachedUser(session.user);
  useSessionStore.setState({ token: session.token, isSigningOut: false });
}

/** Removes the token and all cached data from the device. Sends no request. */
export async function clearSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ token: null });
  await Promise.all([tokenStorage.deleteToken(), clearCache()]);
}

/** Signs out without a request, and saves no route to open after the next sign-in. */
export async function signOutLocally(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ isSigningOut: getSessionStatus() === "signedIn" });
  await clearSession(tokenStorage);
}

/** Signs out at once. Revoking the session on the server is best effort, so this works offline. */
export async function signOut(tokenStorage: TokenStorage): Promise<void> {
  const revocation = deleteCurrentSession();
  await Promise.all([signOutLocally(tokenStorage), Promise.allSettled([revocation])]);
}

/** Records `href` as the route to open after sign-in, unless the user signed out from it. */
export function savePendingHref(href: string): void {
  useSessionStore.setState(({ isSigningOut }) => ({
    pendingHref: isSigningOut ? null : href,
    isSigningOut: false,
  }));
}

export function clearPendingHref(): void {
  useSessionStore.setState({ pendingHref: null });
}
