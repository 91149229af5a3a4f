import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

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
  const picks = MEMBERS.map(({ id, displayName }) =>
    buildRoundPick({ id: `${id}-21`, memberId: id, displayName }),
  );
  server.reply("get", "/games/{game_id}/rounds/{gameweek}", buildRound({ picks }));
  await renderApp(`/games/game-1/${path}`);

  expect(screen.getAllByText(/^Player \d+$/).length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

const ROW_HEIGHT = 48;

function listMountedGameweeks() {
  return screen
    .getAllByLabelText(/^Arsenal, gameweek \d+/)
    .map(({ props }) => Number(/\d+/.exec(props.accessibilityLabel)));
}

function listMountedTeams() {
  return screen
    .getAllByLabelText(/, gameweek 1,/)
    .map(({ props }) => String(props.accessibilityLabel).split(",")[0]);
}

function isMounted(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true }) !== null;
}

function scrollToColumn(index: number) {
  const grid = screen.getByTestId("plan-grid");
  fireEvent.scroll(grid, {
    nativeEvent: { contentOffset: { x: index * grid.props.snapToInterval } },
  });
}

describe("a planner of 38 gameweeks", () => {
  const initialWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 390, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  beforeEach(async () => {
    stubGame();
    stubInsights();
    const items = Array.from({ length: 38 }, (_, index) => buildPlannerWeek(index + 1));
    server.reply("get", "/games/{game_id}/plans", buildMemberPlan({ items }));
    await renderApp("/games/game-1/planner");
  });

  it("mounts the six columns in view and three on each side", () => {
    scrollToColumn(20);

    expect(listMountedGameweeks()).toEqual([18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29]);
  });

  it("mounts the headings of those columns only", () => {
    scrollToColumn(20);

    expect(["GW17", "GW18", "GW29", "GW30"].filter(isMounted)).toEqual(["GW18", "GW29"]);
  });

  it("mounts the rows in view and four on each side", () => {
    const page = screen.getByTestId("planner-page");
    fireEvent(page, "layout", { nativeEvent: { layout: { height: 5 * ROW_HEIGHT } } });
    fireEvent.scroll(page, { nativeEvent: { contentOffset: { y: 8 * ROW_HEIGHT } } });

    expect(listMountedTeams()).toHaveLength(13);
    expect(listMountedTeams()).not.toContain("Arsenal");
  });

  it("does not re-render the cells that a scroll leaves mounted", () => {
    const previousProps = screen.getByLabelText(/^Arsenal, gameweek 5,/).props;
    scrollToColumn(4);

    expect(screen.getByLabelText(/^Arsenal, gameweek 5,/).props).toBe(previousProps);
  });
});
