import { api } from "@stillin/api-client";
import { useQuery } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { QueryState } from "@/components/common/query-state";

import { pressButton, waitUntilIdle } from "../support/actions";
import { advanceTime, setAppState } from "../support/device";
import { renderComponent } from "../support/render-app";
import { server } from "../support/stub-server";

const RETRY_DELAY_MS = 2000;
const DAY_MS = 24 * 60 * 60 * 1000;

function TeamCount() {
  const query = useQuery({ queryKey: ["team-count"], queryFn: () => api.get("/teams") });
  return <QueryState query={query}>{({ items }) => <Text>{items.length} teams</Text>}</QueryState>;
}

function stubTeams() {
  server.reply("get", "/teams", { items: [] });
}

async function refocusApp() {
  await setAppState("background");
  await setAppState("active");
  await advanceTime(RETRY_DELAY_MS);
}

beforeEach(stubTeams);

it("shows a skeleton while loading", async () => {
  server.hang("get", "/teams");
  await renderComponent(<TeamCount />);

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("shows a failed load as an error that can be retried", async () => {
  server.fail("get", "/teams", 500, "internal_error");
  await renderComponent(<TeamCount />);
  await advanceTime(RETRY_DELAY_MS);
  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();

  stubTeams();
  await pressButton("Try again");

  expect(screen.getByText("0 teams")).toBeOnTheScreen();
});

it("shows cached data before any reply on a warm start", async () => {
  const app = await renderComponent(<TeamCount />);
  server.hang("get", "/teams");
  await app.restart("/component");

  expect(screen.getByText("0 teams")).toBeOnTheScreen();
  expect(server.getRequests("get", "/teams")).toHaveLength(2);
});

it("shows cached data and its age on repeated cold starts offline", async () => {
  const app = await renderComponent(<TeamCount />);
  await app.setOnline(false);
  await app.restart("/component");
  await advanceTime(RETRY_DELAY_MS);
  await app.restart("/component");

  expect(screen.getByText("0 teams")).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Last updated today, 07:17.")).toBeOnTheScreen();
});

it("dates the last update as yesterday once midnight has passed", async () => {
  const app = await renderComponent(<TeamCount />);
  await app.setOnline(false);
  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(1000);

  expect(screen.getByText("You're offline. Last updated yesterday, 07:17.")).toBeOnTheScreen();
});

it("refetches when the network returns", async () => {
  const app = await renderComponent(<TeamCount />);
  await app.setOnline(false);
  await app.setOnline(true);

  expect(server.getRequests("get", "/teams")).toHaveLength(2);
  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
});

it("reports an unreachable server, and recovers without user input", async () => {
  await renderComponent(<TeamCount />);
  server.isReachable = false;
  await refocusApp();
  expect(screen.getByText(/^Can't reach Still In. Last updated/)).toBeOnTheScreen();

  server.isReachable = true;
  await advanceTime(10_000);
  await waitUntilIdle();

  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
});

it("keeps data when a refetch fails on the server", async () => {
  await renderComponent(<TeamCount />);
  server.fail("get", "/teams", 500, "internal_error");
  await refocusApp();

  expect(screen.getByText("0 teams")).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn't refresh/)).toBeOnTheScreen();
});

it("hides cached data once access to it is denied", async () => {
  await renderComponent(<TeamCount />);
  server.fail("get", "/teams", 404, "not_found");
  await refocusApp();

  expect(screen.queryByText("0 teams")).not.toBeOnTheScreen();
  expect(screen.getByText("This isn't available any more.")).toBeOnTheScreen();
});
