import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { waitUntilIdle } from "./support/actions";
import { buildGame, buildMember, stubGame } from "./support/builders/game";
import { stubInsights } from "./support/builders/insights";
import { stubConsole } from "./support/builders/organiser";
import { buildMemberPlan, buildPlannerWeek } from "./support/builders/plan";
import { buildRound, buildRoundPick, buildTeamOptions } from "./support/builders/round";
import { advanceTime } from "./support/device";
import { renderApp } from "./support/render-app";
import { server } from "./support/stub-server";

const MEMBERS = Array.from({ length: 100 }, (_, index) =>
  buildMember({ id: `member-${index}`, displayName: `Player ${100 + index}` }),
);
/** The mocked viewport holds 16 rows, and FlashList draws a few more ahead. */
const MAX_ROW_COUNT = 30;

/** A render creates new props for every element that it returns. */
function captureHostProps() {
  const elements = screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
  return new Map(elements.map((element) => [element, element.props]));
}

it("draws Home from the cache before any reply", async () => {
  stubGame(buildGame({ name: "Cached League" }));
  const app = await renderApp();
  const paths = ["/me", "/games", "/teams", "/gameweeks", "/notifications"] as const;
  paths.forEach((path) => server.hang("get", path));
  await app.restart();

  expect(server.getRequests("get", "/games")).toHaveLength(2);
  expect(screen.getByText("Cached League")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Make pick" })).toBeEnabled();
});

it.each(["/", "/games/game-1"])("re-renders only the countdown on a tick at %s", async (href) => {
  server.setTime("2027-01-16T10:48:00Z");
  stubGame();
  await renderApp(href);
  await advanceTime(5000);
  const previousProps = captureHostProps();
  await advanceTime(3000);

  const changedRoles = [...captureHostProps()]
    .filter(([element, props]) => previousProps.get(element) !== props)
    .map(([, props]) => props.role);
  expect(new Set(changedRoles)).toEqual(new Set(["timer"]));
});

it("re-renders only the selected team's row in the Pick sheet", async () => {
  stubGame();
  server.reply("get", "/games/{game_id}/picks/{gameweek}/options", buildTeamOptions());
  await renderApp("/games/game-1?pick=1");
  const previousProps = screen.getByRole("radio", { name: /^Hull/ }).props;
  fireEvent.press(screen.getByRole("radio", { name: /^Arsenal/ }));

  expect(screen.getByRole("radio", { name: /^Arsenal/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /^Hull/ }).props).toBe(previousProps);
});

it.each(["players", "rounds/21", "organiser"])("renders a part of 100 rows in %s", async (path) => {
  stubConsole({ members: MEMBERS });
  const picks = MEMBERS.map(({ id, displayName }) => buildRoundPick({ memberId: id, displayName }));
  server.reply("get", "/games/{game_id}/rounds/{gameweek}", buildRound({ picks }));
  await renderApp(`/games/game-1/${path}`);

  expect(screen.getAllByText(/^Player \d+$/).length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

const VIEWPORT = { width: 280, height: 960 };

function getWeekWidth() {
  return screen.getByTestId("plan-grid").props.snapToInterval;
}

function listRenderedGameweeks() {
  return screen
    .getAllByLabelText(/^Arsenal, gameweek \d+/)
    .map(({ props }) => Number(/\d+/.exec(props.accessibilityLabel)));
}

async function scrollGrid(columnIndex: number) {
  const grid = screen.getByTestId("plan-grid");
  const contentSize = { ...VIEWPORT, width: 38 * getWeekWidth() };
  const contentOffset = { x: columnIndex * getWeekWidth(), y: 0 };
  fireEvent(grid, "layout", { nativeEvent: { layout: VIEWPORT } });
  fireEvent(grid, "contentSizeChange", contentSize.width, contentSize.height);
  fireEvent.scroll(grid, {
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
  });
  await waitUntilIdle();
}

describe("a planner of 38 gameweeks", () => {
  beforeEach(async () => {
    stubGame();
    stubInsights();
    const items = Array.from({ length: 38 }, (_, index) => buildPlannerWeek(index + 1));
    server.reply("get", "/games/{game_id}/plans", buildMemberPlan({ items }));
    await renderApp("/games/game-1/planner");
  });

  it("starts with the columns that fit the screen", () => {
    const columnCount = Math.floor(Dimensions.get("window").width / getWeekWidth());

    expect(listRenderedGameweeks().length).toBeLessThanOrEqual(columnCount);
  });

  it("keeps only the columns around the scroll position", async () => {
    await scrollGrid(30);

    expect(listRenderedGameweeks()).toEqual(expect.arrayContaining([31, 34]));
    expect(listRenderedGameweeks().length).toBeLessThanOrEqual(12);
  });
});
