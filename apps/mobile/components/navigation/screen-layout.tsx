import { ScreenFocusContext } from "@stillin/ui";
import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";

function ScreenFocusProvider({ children }: PropsWithChildren) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** A navigator's `screenLayout`. It hides a screen's sheets and dialogs while it lacks focus. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
