import { api, configureApi, getServerNow, useConnectionStore } from "@stillin/api-client";

import { buildUser } from "../support/builders/user";
import { server, SERVER_NOW } from "../support/stub-server";

const onUnauthorized = jest.fn();
const getToken = jest.fn();

beforeEach(() => {
  getToken.mockReturnValue("token-1");
  configureApi({ baseUrl: "https://api.test", getToken, onUnauthorized });
});

it("sends the bearer token and resolves to the body", async () => {
  server.reply("get", "/me", buildUser());

  await expect(api.get("/me")).resolves.toEqual(buildUser());
  expect(server.getRequests("get", "/me")).toMatchObject([{ authorization: "Bearer token-1" }]);
});

it("escapes path parameters", async () => {
  await Promise.allSettled([api.get("/invites/{code}", { path: { code: "../me?$&" } })]);

  expect(server.getRequests("get", "/invites/{code}")).toMatchObject([
    { path: { code: "..%2Fme%3F%24%26" } },
  ]);
});

it("rejects with the server's code, status and fields", async () => {
  server.fail("patch", "/me", 422, "invalid_input", { displayName: "Too short." });

  await expect(api.patch("/me", { body: { displayName: "S" } })).rejects.toMatchObject({
    name: "ApiError",
    code: "invalid_input",
    status: 422,
    fields: { displayName: "Too short." },
  });
});

it("marks the server unreachable until it answers, even with an error", async () => {
  server.isReachable = false;
  await expect(api.get("/me")).rejects.toMatchObject({ code: "unreachable" });
  expect(useConnectionStore.getState().isServerReachable).toBe(false);

  server.isReachable = true;
  await expect(api.get("/me")).rejects.toMatchObject({ status: 404 });
  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});

it.each([
  ["service_unavailable", false],
  ["mail_unavailable", true],
])("after a 503 with the code %s, isServerReachable is %s", async (code, expected) => {
  server.fail("get", "/me", 503, code);
  await Promise.allSettled([api.get("/me")]);

  expect(useConnectionStore.getState().isServerReachable).toBe(expected);
});

it.each([
  [502, "unreachable"],
  [500, "unexpected"],
])("maps a proxy's HTML page with status %d to %s", async (status, expectedCode) => {
  server.replyRaw("get", "/me", status, "<html>Error</html>");

  await expect(api.get("/me")).rejects.toMatchObject({ code: expectedCode, status });
});

it("reports a 401 for the current token", async () => {
  server.fail("get", "/me", 401, "unauthenticated");
  await Promise.allSettled([api.get("/me")]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it("ignores a 401 for a token that has been replaced", async () => {
  server.fail("get", "/me", 401, "unauthenticated");
  const request = api.get("/me");
  getToken.mockReturnValue("token-2");
  await Promise.allSettled([request]);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("takes the server's time from an error response too", async () => {
  server.setTime(SERVER_NOW);
  await Promise.allSettled([api.get("/me")]);

  expect(getServerNow()).toBe(Date.parse(SERVER_NOW));
});
