import { queryClient, useConnectionStore } from "@stillin/api-client";
import type { User } from "@stillin/api-client/me";
import { act, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { Root } from "@/components/root/root";
import { useSessionStore } from "@/lib/session";

import { waitUntilIdle } from "./actions";
import { buildUser } from "./builders/user";
import { advanceTime, setLaunchHref } from "./device";
import { createFakeAdapters } from "./fake-adapters";
import type { FakeAdapters } from "./fake-adapters";
import { setTestRoute } from "./route-context";
import { server } from "./stub-server";

export const TEST_TOKEN = "test-token";

const PERSIST_THROTTLE_MS = 1000;

interface RenderOptions {
  /** The signed-in user, or null to start signed out. */
  user?: User | null;
  /** Changes the fake adapters before the first launch. */
  prepareAdapters?: (adapters: FakeAdapters) => void;
}

async function launchApp(adapters: FakeAdapters, href: string) {
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  setLaunchHref(href);
  render(<Root adapters={adapters} apiBaseUrl="https://api.test" />);
  await waitUntilIdle();
}

/** Launches the real routes at `href`, with fake adapters and the stub server. */
export async function renderApp(
  href = "/",
  { user = buildUser(), prepareAdapters }: RenderOptions = {},
) {
  const adapters = createFakeAdapters(user && TEST_TOKEN);
  if (user) server.reply("get", "/me", user);
  prepareAdapters?.(adapters);
  await launchApp(adapters, href);

  return {
    adapters,
    /** Switches airplane mode off or on. */
    setOnline: async (isOnline: boolean) => {
      server.isReachable = isOnline;
      act(() => adapters.network.setOnline(isOnline));
      await waitUntilIdle();
    },
    /** A cold start that keeps only what is in storage. */
    restart: async (launchHref = "/") => {
      await advanceTime(PERSIST_THROTTLE_MS);
      screen.unmount();
      await launchApp(adapters, launchHref);
    },
  };
}

/** Renders `element` as a signed-in screen, inside every provider. */
export function renderComponent(element: ReactElement, options?: RenderOptions) {
  setTestRoute("(app)/component.tsx", () => element);
  return renderApp("/component", options);
}
