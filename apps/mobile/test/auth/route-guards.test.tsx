import AsyncStorage from "@react-native-async-storage/async-storage";
import { queryClient } from "@stillin/api-client";
import { act, screen } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";
import { Text } from "react-native";

import { signOut } from "@/lib/session";

import { pressButton, waitUntilIdle } from "../support/actions";
import { buildUser } from "../support/builders/user";
import { advanceTime, openDeepLink, setAppState } from "../support/device";
import { renderApp, renderComponent, TEST_TOKEN } from "../support/render-app";
import { setTestRoute } from "../support/route-context";
import { server } from "../support/stub-server";
import { enterCode, enterEmail, enterName, findHomeTab, signIn, stubSignIn } from "./steps";

function InviteRoute() {
  const { code, via = "link" } = useLocalSearchParams<{ code: string; via?: string }>();
  return <Text>{`Invite ${code} via ${via}`}</Text>;
}

async function readStorage() {
  await advanceTime(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function expireSession() {
  server.fail("get", "/me", 401, "unauthenticated");
  await setAppState("background");
  await setAppState("active");
  await waitUntilIdle();
}

beforeEach(() => {
  setTestRoute("(app)/join/[code].tsx", InviteRoute);
  stubSignIn();
});

describe("a deep link opened while signed out", () => {
  it("survives sign-in and the name step, with its query", async () => {
    stubSignIn(buildUser({ displayName: null }));
    await renderApp("/join/K7M4QX?via=qr", { user: null });
    expect(screen.getByText("Sign in to join your game")).toBeOnTheScreen();
    await signIn();
    await enterName("Sam");

    expect(await screen.findByText("Invite K7M4QX via qr")).toBeOnTheScreen();
  });

  it("keeps the current step when it arrives during code entry", async () => {
    await renderApp("/", { user: null });
    await enterEmail("sam@example.com");
    await openDeepLink("/join/K7M4QX?via=qr");
    await enterCode("123456");

    expect(await screen.findByText("Invite K7M4QX via qr")).toBeOnTheScreen();
  });

  it("survives a stored token that the server rejects", async () => {
    const app = await renderApp();
    server.fail("get", "/me", 401, "unauthenticated");
    await app.restart("/join/K7M4QX");
    stubSignIn();
    await signIn();

    expect(await screen.findByText("Invite K7M4QX via link")).toBeOnTheScreen();
  });

  it("has Home, and nothing else, behind it", async () => {
    await renderApp("/join/K7M4QX", { user: null });
    await signIn();
    act(() => router.back());

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

it("returns to a linked screen after the session expires on it", async () => {
  await renderApp();
  await openDeepLink("/join/K7M4QX?via=qr");
  await expireSession();
  stubSignIn();
  await signIn();

  expect(await screen.findByText("Invite K7M4QX via qr")).toBeOnTheScreen();
});

it("leaves nothing behind Home after a plain sign-in", async () => {
  await renderApp("/", { user: null });
  await signIn();

  expect(await findHomeTab()).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it("redirects a signed-in user away from Welcome", async () => {
  await renderApp("/welcome");

  expect(await findHomeTab()).toBeOnTheScreen();
});

it("returns to Welcome on a 401 and removes the token and the cache", async () => {
  const { adapters } = await renderApp();
  expect(await readStorage()).toContain("sam@example.com");

  await expireSession();

  expect(await screen.findByText("Sign in or get started")).toBeOnTheScreen();
  expect(await adapters.tokenStorage.getToken()).toBeNull();
  expect(queryClient.getQueryData(["me"])).toBeUndefined();
  expect(await readStorage()).not.toContain("sam@example.com");
});

describe("signing out", () => {
  it("revokes the session, and the next sign-in opens Home", async () => {
    const { adapters } = await renderApp("/join/K7M4QX");
    await act(() => signOut(adapters.tokenStorage));
    await signIn();

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(server.getRequests("delete", "/auth/sessions/current")).toMatchObject([
      { authorization: `Bearer ${TEST_TOKEN}` },
    ]);
  });

  it("works offline", async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await act(() => signOut(app.adapters.tokenStorage));
    await waitUntilIdle();

    expect(screen.getByText("Sign in or get started")).toBeOnTheScreen();
    expect(await readStorage()).not.toContain("sam@example.com");
  });
});

it("offers Home from an unknown link", async () => {
  await renderApp("/no/such/route");
  await pressButton("Go to my games");

  expect(await findHomeTab()).toBeOnTheScreen();
});

it("recovers from a render error on retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error("Render failed.");
    return <Text>Recovered</Text>;
  }
  await renderComponent(<UnstableScreen />);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  shouldThrow = false;
  await pressButton("Try again");

  expect(screen.queryByText("Something went wrong")).not.toBeOnTheScreen();
  consoleError.mockRestore();
});
