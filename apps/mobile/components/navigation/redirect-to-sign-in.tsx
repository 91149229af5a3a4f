import { Redirect, useNavigation, useSegments, useUnstableGlobalHref } from "expo-router";
import { findFocusedRoute } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { convertLinkToHref, removeNavigatorParameters } from "@/lib/navigation";
import { savePendingHref } from "@/lib/session";

function useRequestedHref(): string {
  const globalHref = useUnstableGlobalHref();
  const segments = useSegments();
  const state = useNavigation().getState();
  if (segments.length > 0) return removeNavigatorParameters(globalHref);
  // Android resolves the launch link asynchronously, so there is no global href until a screen has
  // rendered. The navigation state already holds the link's path.
  return convertLinkToHref((state && findFocusedRoute(state)?.path) ?? "/");
}

/** Saves the requested route for after sign-in, then replaces it with `href`. */
export function RedirectToSignIn({ href }: { href: "/welcome" | "/name" }) {
  const [requestedHref] = useState(useRequestedHref());
  useEffect(() => savePendingHref(requestedHref), [requestedHref]);
  return <Redirect href={href} />;
}
