import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function of constant identity that calls the latest `callback`, for memoised rows. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument: Argument) => callbackRef.current(argument), []);
}
