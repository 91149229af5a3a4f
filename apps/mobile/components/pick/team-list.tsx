import type { TeamOptionList } from "@stillin/api-client/picks";
import { Banner, ListGroup, SectionLabel, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import type { TeamLookup } from "@/lib/football/teams";
import type { PickInsights } from "@/lib/pick/pick-insights";
import { listTeamChoices } from "@/lib/pick/team-choices";
import type { Selection, SortOrder, TeamChoice } from "@/lib/pick/team-choices";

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
  const { available, unavailable } = listTeamChoices(
    options.items,
    sortOrder,
    getTeam,
    insights.getWinChance,
  );

  function getTag(teamId: number): string | undefined {
    if (teamId === pickedTeamId) return t("currentPick");
    return teamId === options.plannedTeamId ? t("planned") : undefined;
  }

  function renderChoice(choice: TeamChoice) {
    const { teamId, fixtures } = choice;
    const isSelected = teamId === selection?.teamId;
    const fixture =
      (isSelected && fixtures.find(({ id }) => id === selection.fixtureId)) || choice.fixture;
    const rowProps = { choice: { ...choice, fixture }, getTeam, insights };
    return (
      <YStack key={teamId}>
        <AvailableTeamRow
          {...rowProps}
          isSelected={isSelected}
          hasKickoff={sortOrder === "kickoff"}
          tag={getTag(teamId)}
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
  }

  return (
    <>
      {available.length === 0 ? (
        <Banner message={t("noTeams")} />
      ) : (
        <ListGroup role="radiogroup" aria-label={t("available")}>
          {available.map(renderChoice)}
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
