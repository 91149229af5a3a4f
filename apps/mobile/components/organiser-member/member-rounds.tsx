import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import { useRound } from "@stillin/api-client/rounds";
import { Button, ListGroup, ListRow, SectionLabel, Shirt } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describePickResult } from "@/lib/football/pick-text";
import { useTeamLookup } from "@/lib/football/teams";

import { OverrideSheet } from "./override-sheet";
import type { OverrideTarget } from "./override-sheet";

/** Each row requests its round, so a long game's rows are added a page at a time. */
const PAGE_SIZE = 4;

interface MemberRoundProps {
  game: Game;
  member: Member;
  gameweek: number;
  onOverride: (target: OverrideTarget) => void;
}

function MemberRoundRow({ game, member, gameweek, onOverride }: MemberRoundProps) {
  const { t } = useTranslation(["organiser", "common"]);
  const getTeam = useTeamLookup(game.seasonId);
  const { data: round, isError } = useRound(game.id, gameweek);
  const title = t("override.gameweek", { gameweek });
  const pick = [...(round?.picks ?? []), ...(round?.absences ?? [])].find(
    ({ memberId, verdict, isReplaced }) => memberId === member.id && verdict && !isReplaced,
  );

  if (!round || !pick) {
    const pendingText = t(isError ? "common:loadFailed" : "common:loading");
    const subtitle = round ? t("override.notPlayed") : pendingText;
    return <ListRow leading={<Shirt shirt={null} isGreyed />} title={title} subtitle={subtitle} />;
  }
  const fixture = round.fixtures.find(({ id }) => id === pick.fixtureId);
  const result = describePickResult(pick, fixture, getTeam);
  return (
    <ListRow
      leading={<Shirt shirt={pick.teamId === null ? null : getTeam(pick.teamId).shirt} />}
      title={title}
      subtitle={result}
      trailing={
        member.status !== "removed" && (
          <Button
            size="small"
            variant="secondary"
            label={t("override.action")}
            aria-label={t("override.actionLabel", { gameweek })}
            onPress={() => onOverride({ pick, result })}
          />
        )
      }
    />
  );
}

interface MemberRoundsProps {
  game: Game;
  member: Member;
  /** The gameweeks of the settled rounds. */
  gameweeks: number[];
}

export function MemberRounds({ game, member, gameweeks }: MemberRoundsProps) {
  const { t } = useTranslation("organiser");
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [target, setTarget] = useState<OverrideTarget | null>(null);
  const playedGameweeks = gameweeks
    .filter((gameweek) => gameweek <= (member.eliminatedGameweek ?? Infinity))
    .sort((a, b) => b - a);
  if (playedGameweeks.length === 0) return null;

  return (
    <>
      <SectionLabel>{t("override.rounds")}</SectionLabel>
      <ListGroup>
        {playedGameweeks.slice(0, rowCount).map((gameweek) => (
          <MemberRoundRow
            key={gameweek}
            game={game}
            member={member}
            gameweek={gameweek}
            onOverride={setTarget}
          />
        ))}
      </ListGroup>
      {playedGameweeks.length > rowCount && (
        <Button
          size="small"
          variant="ghost"
          label={t("override.showEarlier")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {target && <OverrideSheet {...target} game={game} onClose={() => setTarget(null)} />}
    </>
  );
}
