import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import type { OwnPick } from "@stillin/api-client/picks";
import { Button, ListGroup, ListRow, SectionLabel, Shirt } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describePickResult } from "@/lib/football/pick-text";
import { useTeamLookup } from "@/lib/football/teams";

import { OverrideSheet } from "./override-sheet";
import type { OverrideTarget } from "./override-sheet";

const PAGE_SIZE = 4;

interface MemberRoundProps {
  game: Game;
  member: Member;
  pick: OwnPick;
  onOverride: (target: OverrideTarget) => void;
}

function MemberRoundRow({ game, member, pick, onOverride }: MemberRoundProps) {
  const { t } = useTranslation("organiser");
  const getTeam = useTeamLookup(game.seasonId);
  const { gameweek } = pick;
  const result = describePickResult(pick, pick.fixture, getTeam);
  return (
    <ListRow
      leading={<Shirt shirt={pick.teamId === null ? null : getTeam(pick.teamId).shirt} />}
      title={t("override.gameweek", { gameweek })}
      subtitle={result}
      trailing={
        member.status !== "removed" && (
          <Button
            size="small"
            variant="secondary"
            label={t("override.action")}
            aria-label={t("override.actionLabel", { gameweek })}
            onPress={() => onOverride({ pick, result, displayName: member.displayName })}
          />
        )
      }
    />
  );
}

interface MemberRoundsProps {
  game: Game;
  member: Member;
  picks: OwnPick[];
  /** The gameweeks of the settled rounds. */
  gameweeks: number[];
}

export function MemberRounds({ game, member, picks, gameweeks }: MemberRoundsProps) {
  const { t } = useTranslation("organiser");
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [target, setTarget] = useState<OverrideTarget | null>(null);
  const playedPicks = picks.filter(
    ({ gameweek, verdict }) => verdict && gameweeks.includes(gameweek),
  );
  if (playedPicks.length === 0) return null;

  return (
    <>
      <SectionLabel>{t("override.rounds")}</SectionLabel>
      <ListGroup>
        {playedPicks.slice(0, rowCount).map((pick) => (
          <MemberRoundRow
            key={pick.id}
            game={game}
            member={member}
            pick={pick}
            onOverride={setTarget}
          />
        ))}
      </ListGroup>
      {playedPicks.length > rowCount && (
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
