import { invalidateGame } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useMembers } from "@stillin/api-client/members";
import type { Round } from "@stillin/api-client/rounds";
import { SectionHeading } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { SectionedList } from "@/components/common/sectioned-list";
import { FixtureList } from "@/components/football/fixture-list";
import { useTeamLookup } from "@/lib/football/teams";
import { groupRoundEntries } from "@/lib/game/round-entries";
import type { EntryGroup } from "@/lib/game/round-entries";

import { EntryRow } from "./entry-row";
import { PendingCorrection } from "./pending-correction";
import { RoundTotalsHero } from "./round-totals-hero";

const VERDICT_GROUPS = new Set<EntryGroup>(["out", "lifeLost", "allOut", "through"]);

export function RoundDetail({ round, game }: { round: Round; game: Game }) {
  const { t } = useTranslation("history");
  const getTeam = useTeamLookup(game.seasonId);
  const members = useMembers(game.id).data ?? [];
  const groups = groupRoundEntries(round, members, game.me.memberId);

  function getGroupTitle(group: EntryGroup): string {
    const title = t(`groups.${group}`);
    const isProvisional = round.state === "locked" && VERDICT_GROUPS.has(group);
    return isProvisional ? t("detail.provisional", { title }) : title;
  }

  return (
    <SectionedList
      header={
        <>
          <RoundTotalsHero round={round} game={game} groups={groups} />
          {round.hasPendingCorrection && (
            <PendingCorrection round={round} game={game} getTeam={getTeam} />
          )}
        </>
      }
      sections={groups.map(({ group, entries }) => ({
        key: group,
        title: getGroupTitle(group),
        rows: entries,
      }))}
      renderRow={(entry) => <EntryRow entry={entry} round={round} game={game} getTeam={getTeam} />}
      footer={
        round.fixtures.length > 0 && (
          <>
            <SectionHeading title={t("detail.fixtures")} />
            <FixtureList fixtures={round.fixtures} seasonId={game.seasonId} />
          </>
        )
      }
      onRefresh={() => invalidateGame(game.id)}
    />
  );
}
