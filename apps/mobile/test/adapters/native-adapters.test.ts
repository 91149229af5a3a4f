import Clipboard from "@react-native-clipboard/clipboard";
import { File, Paths } from "expo-file-system";
import { notificationAsync, selectionAsync } from "expo-haptics";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import { nativeAdapters } from "@/lib/adapters/native";

import { setAppState } from "../support/device";
import { createWritableModule } from "../support/writable-module";

jest.mock("expo-haptics");
jest.mock("expo-network");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

const { appearance, clipboard, haptics, network, sharing, tokenStorage } = nativeAdapters;

it("stores and deletes the token in the secure store", async () => {
  await tokenStorage.setToken("token-1");
  expect(await tokenStorage.getToken()).toBe("token-1");

  await tokenStorage.deleteToken();
  expect(await tokenStorage.getToken()).toBeNull();
});

it("copies text to the clipboard", async () => {
  const setString = jest.spyOn(Clipboard, "setString");
  await clipboard.copyText("K7M4QX");

  expect(setString).toHaveBeenCalledWith("K7M4QX");
});

it("plays haptics", () => {
  haptics.playSuccess();
  haptics.playSelection();

  expect(notificationAsync).toHaveBeenCalledWith("success");
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it("removes the colour scheme override for the system preference", () => {
  const setColorScheme = jest.spyOn(createWritableModule("Appearance"), "setColorScheme");
  appearance.setColorScheme("dark");
  appearance.setColorScheme("system");

  expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});

describe("sharing", () => {
  it("shares text, and treats a dismissal as success", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
    await sharing.shareText("Join us");

    expect(share).toHaveBeenCalledWith({ message: "Join us" });
  });

  it("writes a file to the cache under a safe name, replacing an earlier one", async () => {
    const file = { name: "Mum/Dad?.csv", mimeType: "text/csv" };
    await sharing.shareFile({ ...file, content: "earlier content" });
    await sharing.shareFile({ ...file, content: "Zoë" });

    const expectedFile = new File(Paths.cache, "Mum-Dad-.csv");
    expect(shareAsync).toHaveBeenLastCalledWith(expectedFile.uri, { mimeType: "text/csv" });
    expect(await expectedFile.text()).toBe("Zoë");
  });

  it.each(["/tmp/a.png", "file:///tmp/a.png"])("shares capture %s as a file URL", async (path) => {
    jest.mocked(captureRef).mockResolvedValue(path);
    await sharing.shareView({ current: null });

    expect(shareAsync).toHaveBeenCalledWith(
      "file:///tmp/a.png",
      expect.objectContaining({ mimeType: "image/png" }),
    );
  });
});

function emitState(isConnected: boolean) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
}

describe("network", () => {
  const remove = jest.fn();
  const listener = jest.fn();

  beforeEach(() => {
    jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  });

  it("reports the initial state, then changes, until unsubscribed", async () => {
    const unsubscribe = network.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);
    emitState(true);
    unsubscribe();

    expect(listener.mock.calls).toEqual([[false], [true]]);
    expect(remove).toHaveBeenCalledTimes(1);
  });

  it("reads the state again when the app returns to the foreground", async () => {
    network.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    await setAppState("active");

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it("discards an initial state that arrives after a change", async () => {
    network.subscribe(listener);
    emitState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[true]]);
  });
});
