import { queryClient } from "@stillin/api-client";

import { enterName } from "../auth/steps";
import { buildUser } from "../support/builders/user";
import { advanceTime } from "../support/device";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";

it("does not send a mutation made offline when the network returns", async () => {
  const app = await renderApp("/", { user: buildUser({ displayName: null }) });
  await app.setOnline(false);
  await enterName("Sam");
  await app.setOnline(true);
  await advanceTime(30_000);

  expect(server.getRequests("patch", "/me")).toEqual([]);
});

it("drops the oldest queries from a cache too large to read back on Android", async () => {
  const app = await renderApp();
  queryClient.setQueryData(["older"], "x".repeat(1_000_000), { updatedAt: 1 });
  queryClient.setQueryData(["newer"], "x".repeat(1_000_000));
  await app.restart();

  expect(queryClient.getQueryState(["older"])).toBeUndefined();
  expect(queryClient.getQueryState(["newer"])?.status).toBe("success");
});
