import type { TeamOptionList } from "@stillin/api-client/picks";
import { Banner, ListGroup, SectionLabel, YStack } from "@stillin/ui";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { TeamLookup } from "@/lib/football/teams";
import type { PickInsights } from "@/lib/pick/pick-insights";
import { listTeamChoices, moveTeamsFirst } from "@/lib/pick/team-choices";
import type { Selection, SortOrder, TeamChoice } from "@/lib/pick/team-choices";
import { useStableCallback } from "@/lib/use-stable-callback";

import { AvailableTeamRow, FixtureChoiceRow, UnavailableTeamRow } from "./team-rows";

interface TeamListProps {
  options: TeamOptionList;
  sortOrder: SortOrder;
  selection: Selection | null;
  pickedTeamId: number | null | undefined;
  insights: PickInsights;
  getTeam: TeamLookup;
  onSelect: (selection: Selection) => void;
}

interface AvailableTeamProps extends Pick<TeamListProps, "insights" | "getTeam" | "onSelect"> {
  choice: TeamChoice;
  /** Undefined unless this team is selected. */
  selectedFixtureId: Selection["fixtureId"];
  hasKickoff: boolean;
  tag: string | undefined;
}

/** Memoised, so that a selection or a save re-renders at most two of the 20 teams. */
const AvailableTeam = memo(function AvailableTeam(props: AvailableTeamProps) {
  const { choice, selectedFixtureId, hasKickoff, tag, insights, getTeam, onSelect } = props;
  const { t } = useTranslation("pick");
  const { teamId, fixtures } = choice;
  const isSelected = selectedFixtureId !== undefined;
  const fixture = fixtures.find(({ id }) => id === selectedFixtureId) ?? choice.fixture;
  const rowProps = { choice: { ...choice, fixture }, getTeam, insights };
  return (
    <YStack>
      <AvailableTeamRow
        {...rowProps}
        isSelected={isSelected}
        hasKickoff={hasKickoff}
        tag={tag}
        onPress={() => onSelect({ teamId, fixtureId: fixture?.id })}
      />
      {isSelected && fixtures.length > 1 && (
        <YStack gap="$2" padding="$3" backgroundColor="$sunken">
          <SectionLabel>{t("chooseFixture")}</SectionLabel>
          <ListGroup role="radiogroup" aria-label={t("chooseFixture")}>
            {fixtures.map((each) => (
              <FixtureChoiceRow
                key={each.id}
                {...rowProps}
                fixture={each}
                isSelected={each === fixture}
                onPress={() => onSelect({ teamId, fixtureId: each.id })}
              />
            ))}
          </ListGroup>
        </YStack>
      )}
    </YStack>
  );
});

export function TeamList({
  options,
  sortOrder,
  selection,
  pickedTeamId,
  insights,
  getTeam,
  onSelect,
}: TeamListProps) {
  const { t } = useTranslation("pick");
  const { available, unavailable } = useMemo(
    () => listTeamChoices(options.items, sortOrder, getTeam, insights.getWinChance),
    [options.items, sortOrder, getTeam, insights],
  );
  // The team that starts selected has to be visible without scrolling, in every sort order.
  const orderedChoices = moveTeamsFirst(available, [pickedTeamId, options.plannedTeamId]);
  const handleSelect = useStableCallback(onSelect);

  function getTag(teamId: number): string | undefined {
    if (teamId === pickedTeamId) return t("currentPick");
    return teamId === options.plannedTeamId ? t("planned") : undefined;
  }

  function renderChoice(choice: TeamChoice) {
    return (
      <AvailableTeam
        key={choice.teamId}
        choice={choice}
        selectedFixtureId={choice.teamId === selection?.teamId ? selection.fixtureId : undefined}
        hasKickoff={sortOrder === "kickoff"}
        tag={getTag(choice.teamId)}
        insights={insights}
        getTeam={getTeam}
        onSelect={handleSelect}
      />
    );
  }

  return (
    <>
      {available.length === 0 ? (
        <Banner message={t("noTeams")} />
      ) : (
        <ListGroup role="radiogroup" aria-label={t("available")}>
          {orderedChoices.map(renderChoice)}
        </ListGroup>
      )}
      {unavailable.length > 0 && (
        <>
          <SectionLabel>{t("unavailable")}</SectionLabel>
          <ListGroup>
            {unavailable.map((choice) => (
              <UnavailableTeamRow key={choice.teamId} choice={choice} getTeam={getTeam} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
