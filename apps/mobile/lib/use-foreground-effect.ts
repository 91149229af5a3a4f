import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

/** Runs `effect` on mount, when it changes, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) effect();
    });
  }, [effect]);
}
