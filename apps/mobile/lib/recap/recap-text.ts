import type { Recap, RecapEntry } from "@stillin/api-client/recaps";

import type { TeamLookup } from "../football/teams";
import { groupBy } from "../group-by";
import { i18n } from "../i18n";
import { formatNameList } from "../name-list";
import { formatDateTime } from "../time/format";

interface CauseGroup {
  cause: string;
  teamId: number | null;
  members: RecapEntry[];
}

function describeCause(entry: RecapEntry, getTeam: TeamLookup): string {
  const { outcome, teamId, opponentId, goalsFor, goalsAgainst } = entry;
  if (entry.isOutByOrganiser) return i18n.t("recap:cause.organiser");
  if (entry.isOverridden) return i18n.t(`game:override.${outcome ?? "pending"}`);
  if (teamId === null) return i18n.t("recap:cause.missed");
  const team = getTeam(teamId).name;
  const hasScore = opponentId !== null && goalsFor !== null && goalsAgainst !== null;
  if (outcome === "postponed" || !hasScore) return i18n.t("game:result.postponed", { team });
  return i18n.t(outcome === "draw" ? "recap:cause.draw" : "recap:cause.loss", {
    team,
    opponent: getTeam(opponentId).name,
    score: `${goalsFor}–${goalsAgainst}`,
  });
}

/** Groups the members who lost for the same reason, the largest group first. */
export function groupByCause(entries: RecapEntry[], getTeam: TeamLookup): CauseGroup[] {
  return groupBy(entries, (entry) => describeCause(entry, getTeam))
    .map(([cause, members]) => {
      const [{ isOutByOrganiser, isOverridden, teamId }] = members;
      return { cause, members, teamId: isOutByOrganiser || isOverridden ? null : teamId };
    })
    .sort((first, second) => second.members.length - first.members.length);
}

export function getRecapHeadline({ winners, membersOut, membersLeft, isAllOut }: Recap): string {
  if (winners.length > 0) {
    return i18n.t("recap:headline.winners", {
      count: winners.length,
      name: winners[0]?.displayName,
    });
  }
  if (membersOut.length > 0) {
    return i18n.t("recap:headline.out", { out: membersOut.length, left: membersLeft.length });
  }
  return i18n.t(isAllOut ? "recap:headline.allOut" : "recap:headline.nobodyOut");
}

export function describeNextLock({ nextLockAt }: Recap): string | null {
  if (nextLockAt === null) return null;
  return i18n.t("recap:nextLock", { time: formatDateTime(nextLockAt) });
}

/** The winners of a game's last round, otherwise the members who are still in. */
export function getSurvivors({ winners, membersLeft, playerCount }: Recap) {
  return winners.length > 0
    ? { title: i18n.t("recap:winners", { count: winners.length }), members: winners }
    : {
        title: i18n.t("recap:stillIn", { left: membersLeft.length, total: playerCount }),
        members: membersLeft,
      };
}

/** The recap as plain text for a group chat. */
export function buildRecapMessage(recap: Recap, getTeam: TeamLookup): string {
  const { gameName, gameweek, popularPick } = recap;
  const survivors = getSurvivors(recap);
  const causeSections = (["membersOut", "livesLost"] as const)
    .filter((key) => recap[key].length > 0)
    .map((key) =>
      [
        `${i18n.t(`recap:${key}`)}:`,
        ...groupByCause(recap[key], getTeam).map(
          ({ cause, members }) => `• ${formatNameList(members)}: ${cause}`,
        ),
      ].join("\n"),
    );
  return [
    `${i18n.t("recap:message.title", { gameName, gameweek })}\n${getRecapHeadline(recap)}`,
    ...causeSections,
    popularPick &&
      i18n.t("recap:message.popularPick", {
        team: getTeam(popularPick.teamId).name,
        count: popularPick.pickCount,
      }),
    `${survivors.title}: ${formatNameList(survivors.members)}`,
    describeNextLock(recap),
  ]
    .filter(Boolean)
    .join("\n\n");
}
