import type { Game } from "@stillin/api-client/games";
import { usePickOptions, useSavePick } from "@stillin/api-client/picks";
import type { OwnPick } from "@stillin/api-client/picks";
import { useTeams } from "@stillin/api-client/season";
import { Banner, SegmentedControl, Sheet, SkeletonRows, useToast } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { TeamsState } from "@/components/football/teams-state";
import { useAdapters } from "@/lib/adapters/context";
import { useTeamLookup } from "@/lib/football/teams";
import { usePickInsights } from "@/lib/pick/pick-insights";
import { resolveSelection } from "@/lib/pick/team-choices";
import type { Selection, SortOrder } from "@/lib/pick/team-choices";
import { formatWeekdayTime } from "@/lib/time/format";

import { PickFooter } from "./pick-footer";
import { TeamList } from "./team-list";

interface PickSheetProps {
  isOpen: boolean;
  onClose: () => void;
  game: Game;
  gameweek: number;
  currentPick?: Pick<OwnPick, "teamId" | "fixtureId"> | null;
  /** The member for whom the organiser enters the pick. */
  member?: { id: string; displayName: string };
}

const SKELETON = <SkeletonRows count={12} />;

export function PickSheet({
  isOpen,
  onClose,
  game,
  gameweek,
  currentPick,
  member,
}: PickSheetProps) {
  const { t } = useTranslation(["pick", "common"]);
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const target = { gameId: game.id, gameweek, memberId: member?.id };
  const optionsQuery = usePickOptions(target, { enabled: isOpen });
  const teamsQuery = useTeams(game.seasonId);
  const savePick = useSavePick(target);
  const getTeam = useTeamLookup(game.seasonId);
  const insights = usePickInsights(game.seasonId);
  const [userSelection, setUserSelection] = useState<Selection | null>(null);
  const [userSortOrder, setUserSortOrder] = useState<SortOrder | null>(null);

  const options = teamsQuery.data && optionsQuery.data;
  const sortOrders: SortOrder[] = insights.hasWinChances
    ? ["winChance", "name", "kickoff"]
    : ["name", "kickoff"];
  const sortOrder = userSortOrder ?? (insights.hasWinChances ? "winChance" : "name");
  const defaultSelections = [
    currentPick?.teamId ? { teamId: currentPick.teamId, fixtureId: currentPick.fixtureId } : null,
    options?.plannedTeamId
      ? { teamId: options.plannedTeamId, fixtureId: options.plannedFixtureId }
      : null,
  ];
  // If the user's own choice becomes unavailable, no other team takes its place on the button.
  const selection = resolveSelection(
    options?.items ?? [],
    userSelection ? [userSelection] : defaultSelections,
  );
  const ownTitle = options?.isRepick ? t("repickTitle") : t("title");

  function closeSheet() {
    onClose();
    setUserSelection(null);
    savePick.reset();
  }

  function selectTeam(nextSelection: Selection) {
    if (savePick.isPending) return;
    haptics.playSelection();
    setUserSelection(nextSelection);
    savePick.reset();
  }

  function confirmPick() {
    if (!selection) return;
    setUserSelection(selection);
    savePick.mutate(selection, {
      onSuccess: () => {
        const team = getTeam(selection.teamId).name;
        haptics.playSuccess();
        showToast(
          member ? t("savedFor", { team, name: member.displayName }) : t("saved", { team }),
        );
        closeSheet();
      },
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      // The sheet stays open during a save, because a refusal is shown in it.
      onClose={() => !savePick.isPending && closeSheet()}
      title={member ? t("memberTitle", { name: member.displayName }) : ownTitle}
      subtitle={
        options
          ? t("subtitle", { gameweek, time: formatWeekdayTime(options.closesAt) })
          : t("gameweek", { gameweek })
      }
      closeLabel={t("common:actions.close")}
      header={
        <SegmentedControl
          label={t("sort.label")}
          options={sortOrders.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sortOrder}
          onChange={setUserSortOrder}
        />
      }
      footer={
        <PickFooter
          teamName={selection ? getTeam(selection.teamId).name : undefined}
          closesAt={options?.closesAt}
          error={savePick.error ?? (options ? optionsQuery.error : null)}
          isSaving={savePick.isPending}
          hasWinChances={insights.hasWinChances}
          onConfirm={confirmPick}
        />
      }
    >
      {options?.isRepick && <Banner tone="warning" message={t("repickHint")} />}
      <TeamsState seasonId={game.seasonId} skeleton={SKELETON}>
        <QueryState query={optionsQuery} skeleton={SKELETON} namespace="pick" hasBanner={false}>
          {(loadedOptions) => (
            <TeamList
              options={loadedOptions}
              sortOrder={sortOrder}
              selection={selection}
              pickedTeamId={currentPick?.teamId}
              insights={insights}
              getTeam={getTeam}
              onSelect={selectTeam}
            />
          )}
        </QueryState>
      </TeamsState>
    </Sheet>
  );
}
