import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStorage } from "../types";

const TOKEN_KEY = "session-token";

export const tokenStorage: TokenStorage = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
