import type { UpcomingFixture } from "@stillin/api-client/insights";
import type { Tone } from "@stillin/ui";

import { describeOpponent } from "../football/fixture-text";
import { formatProbability, getProbabilityTone } from "../football/forecast";
import type { TeamLookup } from "../football/teams";
import { i18n } from "../i18n";
import type { GridCell } from "./plan-grid";

export type CellAppearance = Tone | "chosen" | "clash" | "used" | "blank";

interface CellDescription {
  title: string;
  detail: string | null;
  label: string;
  appearance: CellAppearance;
}

/** `HUL H` or `HUL A`, from the side of `teamId`. */
function formatShortOpponent(fixture: UpcomingFixture, teamId: number, getTeam: TeamLookup) {
  const isHome = fixture.homeTeamId === teamId;
  const opponent = getTeam(isHome ? fixture.awayTeamId : fixture.homeTeamId).shortName;
  return i18n.t(isHome ? "planner:grid.home" : "planner:grid.away", { opponent });
}

function getCellLabel({ team, week, state, options }: GridCell, getTeam: TeamLookup): string {
  const optionTexts = options.map(({ fixture, winProbability }) =>
    fixture
      ? i18n.t("planner:grid.chance", {
          opponent: describeOpponent(fixture, team.id, getTeam),
          chance: formatProbability(winProbability),
        })
      : i18n.t("planner:clashBadges.noFixture"),
  );
  return [
    i18n.t("planner:grid.cell", { team: team.name, gameweek: week.gameweek }),
    ...optionTexts,
    ...(state ? [i18n.t(`planner:grid.states.${state}`)] : []),
  ].join(", ");
}

/** A double shows the probability of the chosen fixture, or else the higher one. */
function getShownProbability({ week, state, options }: GridCell): number {
  const chosenId = state === "planned" ? week.plan?.fixtureId : null;
  const chosenOption = options.find(({ fixture }) => fixture?.id === chosenId);
  return chosenOption?.winProbability ?? Math.max(...options.map((each) => each.winProbability));
}

export function describeGridCell(cell: GridCell, getTeam: TeamLookup): CellDescription {
  const { team, state, options } = cell;
  const fixture = options[0]?.fixture;
  const isDouble = options.length > 1;
  const label = getCellLabel(cell, getTeam);

  let title = i18n.t("planner:grid.blank");
  if (isDouble) title = i18n.t(options.length > 2 ? "planner:grid.triple" : "planner:grid.double");
  else if (fixture) title = formatShortOpponent(fixture, team.id, getTeam);

  if (state !== null && state !== "planned") {
    const detail = i18n.t(`planner:grid.states.${state}`);
    return { title, label, detail, appearance: state === "picked" ? "chosen" : state };
  }
  if (!fixture) return { title, label, detail: null, appearance: "blank" };

  const probability = getShownProbability(cell);
  const detail = formatProbability(probability);
  if (state === "planned") return { title, label, detail, appearance: "chosen" };
  return { title, label, detail, appearance: isDouble ? "info" : getProbabilityTone(probability) };
}
