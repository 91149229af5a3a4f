import { Stack } from "expo-router";
import { useEffect } from "react";

import { SessionServices } from "@/components/root/session-services";
import { clearPendingHref } from "@/lib/session";

import { renderScreenLayout } from "./screen-layout";

/** Mounted for exactly as long as a user is signed in and has a display name. */
export function SignedInStack() {
  useEffect(() => clearPendingHref(), []);
  return (
    <>
      <Stack screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }} />
      <SessionServices />
    </>
  );
}
