import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import type { OwnPick } from "@stillin/api-client/picks";
import { ListGroup, ListRow, Shirt } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { usePickEntrySheet } from "@/components/organiser/use-pick-entry-sheet";
import { useTeamLookup } from "@/lib/football/teams";
import { listPickEntries } from "@/lib/organiser/pick-entry";
import type { PickEntry } from "@/lib/organiser/pick-entry";

interface PickEntryRowProps {
  game: Game;
  entry: PickEntry;
  onPress: (entry: PickEntry) => void;
}

function PickEntryRow({ game, entry, onPress }: PickEntryRowProps) {
  const { t } = useTranslation("organiser");
  const { member, gameweek, isRepick, enteredPick } = entry;
  const getTeam = useTeamLookup(game.seasonId);
  const team = enteredPick?.teamId ? getTeam(enteredPick.teamId) : null;
  const leading = <Shirt shirt={team?.shirt ?? null} />;

  if (!isRepick && member.hasPicked && !team) {
    const title = t("pickEntry.gameweek", { gameweek });
    return <ListRow leading={leading} title={title} subtitle={t("pickEntry.ownPick")} />;
  }
  const missingKind = isRepick ? "repick" : "pick";
  const changeKind = isRepick ? "changeRepick" : "change";
  return (
    <ListRow
      leading={leading}
      title={t(`pickEntry.${team ? changeKind : missingKind}`)}
      subtitle={
        team
          ? t("pickEntry.entered", { gameweek, team: team.name })
          : t(isRepick ? "pickEntry.postponed" : "pickEntry.gameweek", { gameweek })
      }
      hasChevron
      onPress={() => onPress(entry)}
    />
  );
}

interface MemberPicksProps {
  game: Game;
  member: Member;
  picks: OwnPick[];
}

/** The picks that the organiser can enter on the member's behalf. */
export function MemberPicks({ game, member, picks }: MemberPicksProps) {
  const { t } = useTranslation("organiser");
  const { sheet, openSheet } = usePickEntrySheet(game);
  const entries = listPickEntries(game, member, picks);
  const { nextRound } = game;
  const isWaiting = nextRound !== null && member.status === "alive" && !member.hasPicked;
  return (
    <>
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <PickEntryRow key={entry.gameweek} game={game} entry={entry} onPress={openSheet} />
          ))}
        </ListGroup>
      )}
      {entries.length === 0 && isWaiting && member.id !== game.me.memberId && (
        <ListGroup>
          <ListRow
            leading={<Shirt shirt={null} />}
            title={t("pickEntry.missing", { gameweek: nextRound.gameweek })}
            subtitle={t("pickEntry.notAllowed", { name: member.displayName })}
          />
        </ListGroup>
      )}
      {sheet}
    </>
  );
}
