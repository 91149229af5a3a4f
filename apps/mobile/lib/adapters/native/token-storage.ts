import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../types";

const TOKEN_KEY = "session-token";

export const tokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // iOS can launch the app while the phone is locked. With the default accessibility that read
  // fails, and the app would start signed out.
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
