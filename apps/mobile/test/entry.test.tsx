import { render, screen } from "@testing-library/react-native";
import { getItemAsync, setItemAsync } from "expo-secure-store";

import { findHomeTab, signIn, stubSignIn } from "./auth/steps";
import { waitUntilIdle } from "./support/actions";
import { setLaunchHref } from "./support/device";
import { createWritableModule } from "./support/writable-module";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

it("mounts the production entry with the native adapters and signs in", async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.test";
  const registerComponent = jest.spyOn(createWritableModule("AppRegistry"), "registerComponent");
  jest.mocked(getItemAsync).mockResolvedValue(null);
  setLaunchHref("/");
  stubSignIn();

  jest.requireActual("../index");
  const App = registerComponent.mock.lastCall?.[1]();
  if (!App) throw new Error("index.tsx registered no component.");
  render(<App />);
  await waitUntilIdle();
  expect(screen.getByRole("heading", { name: "Still In" })).toBeOnTheScreen();
  await signIn();

  expect(await findHomeTab()).toBeOnTheScreen();
  expect(setItemAsync).toHaveBeenCalledWith("session-token", "new-token", {
    keychainAccessible: 1,
  });
});
