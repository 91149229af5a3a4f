import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";

import { clearTestRoutes } from "./route-context";
import { emitter } from "./scripted-emitter";
import { server } from "./stub-server";

jest.mock("@/lib/routes", () => jest.requireActual("./route-context"));
jest.mock("socket.io-client", () => jest.requireActual("./scripted-emitter"));

// Set before the API client is imported, since an axios instance copies the defaults.
axios.defaults.adapter = (config) => server.handleRequest(config);

beforeEach(async () => {
  // The cache persister is throttled, so the previous test may still have a write scheduled.
  await jest.runOnlyPendingTimersAsync();
  server.reset();
  emitter.reset();
  clearTestRoutes();
  await AsyncStorage.clear();
});
