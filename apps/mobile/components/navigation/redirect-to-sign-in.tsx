import { Redirect, useUnstableGlobalHref } from "expo-router";
import { useEffect, useState } from "react";

import { removeNavigatorParameters } from "@/lib/navigation";
import { savePendingHref } from "@/lib/session";

/** Saves the requested route for after sign-in, then replaces it with `href`. */
export function RedirectToSignIn({ href }: { href: "/welcome" | "/name" }) {
  const [requestedHref] = useState(useUnstableGlobalHref());
  useEffect(() => savePendingHref(removeNavigatorParameters(requestedHref)), [requestedHref]);
  return <Redirect href={href} />;
}
