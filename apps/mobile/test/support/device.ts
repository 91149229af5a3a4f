import { act } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { AppState, Linking } from "react-native";
import type { AppStateStatus } from "react-native";

function createDeepLink(href: string) {
  return href.startsWith("/") ? `app://${href.slice(1)}` : href;
}

/** Lets `durationMs` of fake time pass, running due timers and pending promises. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sets the deep link that the next mount is launched with. */
export function setLaunchHref(href: string) {
  jest.mocked(getLinkingURL).mockReturnValue(createDeepLink(href));
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(createDeepLink(href));
}

/** Delivers a deep link to the running app. */
export async function openDeepLink(href: string) {
  const { calls } = jest.spyOn(Linking, "addEventListener").mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url: createDeepLink(href) })));
  await advanceTime(0);
}

export async function setAppState(state: AppStateStatus) {
  const { calls } = jest.spyOn(AppState, "addEventListener").mock;
  await act(async () => {
    calls.filter(([type]) => type === "change").forEach(([, listener]) => listener(state));
  });
  await advanceTime(0);
}
