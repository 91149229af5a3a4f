import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";

import { clearTestRoutes } from "./route-context";
import { server } from "./stub-server";

jest.mock("@/lib/routes", () => jest.requireActual("./route-context"));

// Set before the API client is imported, since an axios instance copies the defaults.
axios.defaults.adapter = (config) => server.handleRequest(config);

beforeEach(async () => {
  // The cache persister is throttled, so the previous test may still have a write scheduled.
  await jest.runOnlyPendingTimersAsync();
  server.reset();
  clearTestRoutes();
  await AsyncStorage.clear();
});
