import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/actions";
import { buildUser } from "../support/builders/user";
import { advanceTime } from "../support/device";
import { renderApp } from "../support/render-app";
import { server } from "../support/stub-server";
import { enterCode, enterEmail, enterName, findHomeTab, stubSignIn } from "./steps";

describe("Welcome", () => {
  it("requests a code for the address without its case and outer spaces", async () => {
    stubSignIn();
    await renderApp("/", { user: null });
    await enterEmail("  Sam@Example.com ");

    expect(await screen.findByText("sam@example.com")).toBeOnTheScreen();
    expect(server.getRequests("post", "/auth/codes")).toMatchObject([
      { body: { email: "sam@example.com" }, authorization: undefined },
    ]);
  });

  it("rejects a malformed address without a request", async () => {
    await renderApp("/", { user: null });
    await enterEmail("sam@example");

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(server.getRequests("post", "/auth/codes")).toEqual([]);
  });

  it("keeps the address when the server is unreachable", async () => {
    server.isReachable = false;
    await renderApp("/", { user: null });
    await enterEmail("sam@example.com");

    expect(await screen.findByText(/Can't reach Still In/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("sam@example.com")).toBeOnTheScreen();
  });

  it("offers code entry when a new code is rate-limited", async () => {
    server.fail("post", "/auth/codes", 429, "rate_limited");
    await renderApp("/", { user: null });
    await enterEmail("sam@example.com");
    await pressButton("I already have a code");

    expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
  });
});

describe("code entry", () => {
  const CODE_HREF = "/code?email=sam%40example.com";

  it("signs a known user in on the sixth digit and stores the token", async () => {
    stubSignIn();
    const { adapters } = await renderApp(CODE_HREF, { user: null });
    await enterCode("123 456");

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(server.getRequests("post", "/auth/sessions")).toMatchObject([
      { body: { email: "sam@example.com", code: "123456" } },
    ]);
    expect(await adapters.tokenStorage.getToken()).toBe("new-token");
  });

  it.each([
    ["code_invalid", /That code isn't right/],
    ["code_expired", /That code no longer works/],
    ["rate_limited", /Too many tries/],
  ])("explains %s", async (code, expectedText) => {
    server.fail("post", "/auth/sessions", 422, code);
    await renderApp(CODE_HREF, { user: null });
    await enterCode("123456");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("rejects an incomplete code without a request", async () => {
    await renderApp(CODE_HREF, { user: null });
    await enterCode("123");
    await pressButton("Continue");

    expect(await screen.findByText("Enter all 6 digits.")).toBeOnTheScreen();
    expect(server.getRequests("post", "/auth/sessions")).toEqual([]);
  });

  it("allows a new code after one minute, and clears the old one", async () => {
    stubSignIn();
    await renderApp("/", { user: null });
    await enterEmail("sam@example.com");
    await enterCode("123");
    expect(screen.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();

    await advanceTime(61_000);
    await pressButton("Send a new code");

    expect(await screen.findByText("New code sent")).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
    expect(server.getRequests("post", "/auth/codes")).toHaveLength(2);
  });
});

describe("display name", () => {
  const newUser = buildUser({ displayName: null });

  it("is required of a new user before Home", async () => {
    stubSignIn(newUser);
    await renderApp("/", { user: null });
    await enterEmail("sam@example.com");
    await enterCode("123456");
    await enterName(" Zoë ");

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(server.getRequests("patch", "/me")).toMatchObject([{ body: { displayName: "Zoë" } }]);
  });

  it.each(["S", "  S  ", "⚽".repeat(25)])("rejects %j", async (name) => {
    await renderApp("/", { user: newUser });
    await enterName(name);

    expect(await screen.findByText("Use 2 to 24 characters.")).toBeOnTheScreen();
  });

  it("keeps the name when the save fails", async () => {
    server.fail("patch", "/me", 500, "internal_error");
    await renderApp("/", { user: newUser });
    await enterName("Sam");

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Sam")).toBeOnTheScreen();
  });

  it("can be left for another address", async () => {
    await renderApp("/", { user: newUser });
    await pressButton(/different e-mail/);

    expect(await screen.findByLabelText("Your e-mail address")).toBeOnTheScreen();
  });
});
