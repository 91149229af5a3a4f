import type { Game } from "@stillin/api-client/games";
import type { Round } from "@stillin/api-client/rounds";
import { Avatar, Badge, ListRow, Shirt, Text, useIsCompact } from "@stillin/ui";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";

import { describeOpponent } from "@/lib/football/fixture-text";
import { describePickResult, describePickSource, getOutcomeBadge } from "@/lib/football/pick-text";
import type { TeamLookup } from "@/lib/football/teams";
import { explainVerdict } from "@/lib/game/round-entries";
import type { RoundEntry } from "@/lib/game/round-entries";

interface EntryRowProps {
  entry: RoundEntry;
  round: Round;
  game: Game;
  getTeam: TeamLookup;
}

export function EntryRow({ entry, round, game, getTeam }: EntryRowProps) {
  const { t } = useTranslation("history");
  const isCompact = useIsCompact();
  const { displayName: name, pick } = entry;
  const title = entry.memberId === game.me.memberId ? t("detail.you", { name }) : name;
  if (pick === null) {
    return (
      <ListRow
        title={title}
        subtitle={t(round.state === "open" ? "detail.hiddenPick" : "detail.hiddenRepick")}
        leading={<Avatar name={name} />}
        trailing={<Badge icon={EyeOff} label={t("detail.hidden")} />}
      />
    );
  }

  const team = pick.teamId === null ? null : getTeam(pick.teamId);
  const fixture = round.fixtures.find(({ id }) => id === pick.fixtureId);
  const result = [
    pick.isOverridden && team?.name,
    describePickResult(pick, fixture, getTeam),
    team && fixture && !pick.isOverridden && describeOpponent(fixture, team.id, getTeam),
  ];
  const notes = [explainVerdict(pick, game), describePickSource(pick)].filter(Boolean);
  // The badge repeats the subtitle, so it is omitted where the text needs the width.
  const hasBadge = !isCompact && fixture?.status !== "postponed";
  return (
    <ListRow
      title={title}
      subtitle={result.filter(Boolean).join("\n")}
      leading={
        team ? (
          <Shirt shirt={team.shirt} isGreyed={pick.outcome === "void"} />
        ) : (
          <Avatar name={name} />
        )
      }
      trailing={hasBadge && <Badge {...getOutcomeBadge(pick, fixture)} />}
    >
      {notes.length > 0 && (
        <Text variant="caption" weight="semibold" color="$info">
          {notes.join(" · ")}
        </Text>
      )}
    </ListRow>
  );
}
