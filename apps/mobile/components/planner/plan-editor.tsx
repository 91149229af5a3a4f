import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useUpcomingFixtures } from "@stillin/api-client/insights";
import { useDeletePlan } from "@stillin/api-client/plans";
import type { MemberPlan, PlannerWeek } from "@stillin/api-client/plans";
import { useTeams } from "@stillin/api-client/season";
import { Banner, Button, Sheet, Text, useToast, XStack } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { useTeamLookup } from "@/lib/football/teams";
import { findOption, listWeekOptions } from "@/lib/planner/plan-options";
import { formatDateTime } from "@/lib/time/format";
import { useErrorToast } from "@/lib/use-error-toast";

import { PlanOptionList } from "./plan-option-list";
import { useSaveOption } from "./use-save-option";

interface PlanEditorProps {
  game: Game;
  plan: MemberPlan;
  week: PlannerWeek;
  /** Preselected instead of the week's planned team. */
  initialTeamId?: number;
  onClose: () => void;
}

function RemovePlanButton({ game, week, onClose }: PlanEditorProps) {
  const { t } = useTranslation("planner");
  const { showToast } = useToast();
  const isConnected = useIsConnected();
  const showError = useErrorToast("planner");
  const deletePlan = useDeletePlan(game.id);

  function removePlan(): void {
    deletePlan.mutateAsync(week.gameweek).then(() => {
      showToast(t("removed", { gameweek: week.gameweek }));
      onClose();
    }, showError);
  }

  return (
    <Button
      variant="ghostDestructive"
      label={t("editor.remove")}
      disabled={!isConnected}
      loading={deletePlan.isPending}
      onPress={removePlan}
    />
  );
}

function PlanEditor(props: PlanEditorProps) {
  const { game, plan, week, initialTeamId, onClose } = props;
  const { t } = useTranslation(["planner", "common", "insights"]);
  const isConnected = useIsConnected();
  const getTeam = useTeamLookup(game.seasonId);
  const teams = Object.values(useTeams(game.seasonId).data ?? {});
  const upcomingQuery = useUpcomingFixtures(game.seasonId);
  const { saveOption, isSaving, fallbackDialog } = useSaveOption(game, plan, onClose);
  const [choice, setChoice] = useState(
    initialTeamId === undefined || initialTeamId === week.plan?.teamId
      ? week.plan
      : { teamId: initialTeamId, fixtureId: null },
  );
  const [pinnedTeamId] = useState(choice?.teamId);

  const fixtures = upcomingQuery.data?.items;
  const options = fixtures ? listWeekOptions(plan, week, teams, fixtures) : [];
  const selected = choice && findOption(options, choice);
  const team = selected && getTeam(selected.teamId).name;
  const clashes = selected?.clashes ?? [];
  const saveLabel = t(clashes.length > 0 ? "editor.saveAnyway" : "editor.save", { team });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("editor.title", { gameweek: week.gameweek })}
      subtitle={t("editor.subtitle", { time: formatDateTime(week.lockAt) })}
      closeLabel={t("common:actions.close")}
      dialog={fallbackDialog}
      footer={
        <>
          {clashes.length > 0 && (
            <Banner
              tone="warning"
              message={clashes
                .map(({ kind, otherGameweek }) => t(`clashes.${kind}`, { team, otherGameweek }))
                .join(" ")}
            />
          )}
          <XStack gap="$2">
            {week.plan && <RemovePlanButton {...props} />}
            <Button
              grow
              label={selected ? saveLabel : t("editor.choose")}
              disabled={!selected || !isConnected}
              loading={isSaving}
              onPress={() => selected && saveOption(week.gameweek, selected)}
            />
          </XStack>
          <Text variant="caption" textAlign="center">
            {t(isConnected ? "insights:planningAid" : "common:connectToPick")}
          </Text>
        </>
      }
    >
      {week.pick && (
        <Banner message={t("editor.alreadyPicked", { team: getTeam(week.pick.teamId).name })} />
      )}
      <QueryState query={upcomingQuery} namespace="planner" hasBanner={false}>
        {() => (
          <PlanOptionList
            options={options}
            pinnedTeamId={pinnedTeamId}
            selected={selected}
            getTeam={getTeam}
            onSelect={({ teamId, fixture }) =>
              setChoice({ teamId, fixtureId: fixture?.id ?? null })
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}

/** The caller renders `editor`. It closes by itself when its gameweek locks. */
export function usePlanEditor(game: Game, plan: MemberPlan) {
  const [target, setTarget] = useState<{ gameweek: number; teamId?: number } | null>(null);
  const week = plan.items.find(({ gameweek }) => gameweek === target?.gameweek);
  return {
    openEditor: (gameweek: number, teamId?: number) => setTarget({ gameweek, teamId }),
    editor: week && (
      <PlanEditor
        game={game}
        plan={plan}
        week={week}
        initialTeamId={target?.teamId}
        onClose={() => setTarget(null)}
      />
    ),
  };
}
