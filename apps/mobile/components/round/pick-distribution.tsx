import type { Game } from "@stillin/api-client/games";
import { useRound } from "@stillin/api-client/rounds";
import type { Round } from "@stillin/api-client/rounds";
import {
  Badge,
  ListGroup,
  ListRow,
  ProgressBar,
  SectionHeading,
  Shirt,
  SkeletonRows,
  SplitRow,
  Text,
  Touchable,
  useIsCompact,
  XStack,
  YStack,
} from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { getOutcomeBadge } from "@/lib/football/pick-text";
import { useTeamLookup } from "@/lib/football/teams";
import { countVerdicts, groupPicks } from "@/lib/game/pick-groups";
import type { PickGroup } from "@/lib/game/pick-groups";
import { i18n } from "@/lib/i18n";

const BADGE_COLUMN_WIDTH = 88;

interface GroupRowProps {
  game: Game;
  round: Round;
  group: PickGroup;
  totalCount: number;
}

function describeVerdicts(round: Round): string | undefined {
  const { totalCount: total, throughCount: through, pendingCount } = countVerdicts(round);
  if (total === 0) return undefined;
  if (round.state === "settled") {
    const isAllOut = round.picks.some(({ verdict }) => verdict === "allOut");
    return i18n.t(`game:distribution.${isAllOut ? "allOut" : "settled"}`, { through, total });
  }
  if (pendingCount === total) return i18n.t("game:distribution.notStarted");
  return pendingCount > 0
    ? i18n.t("game:distribution.partial", { through, pending: pendingCount })
    : i18n.t("game:distribution.provisional", { through, total });
}

function GroupRow({ game, round, group: { pick, playerCount }, totalCount }: GroupRowProps) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const isCompact = useIsCompact();
  const team = pick.teamId === null ? null : getTeam(pick.teamId);
  const badge = getOutcomeBadge(
    pick,
    round.fixtures.find(({ id }) => id === pick.fixtureId),
  );
  const name = team?.name ?? t("distribution.noTeam");
  const players = t("distribution.players", { count: playerCount });

  return (
    <Touchable
      aria-label={[name, players, badge.label].join(", ")}
      onPress={() => router.push(`/games/${game.id}/rounds/${round.gameweek}`)}
    >
      <XStack alignItems="center" gap={10} paddingHorizontal={14} paddingVertical={10}>
        <Shirt shirt={team?.shirt ?? null} size={30} isGreyed={!team} />
        <YStack flex={1} gap={6}>
          <SplitRow>
            <Text variant="strong">{name}</Text>
            {isCompact ? <Badge {...badge} /> : <Text variant="caption">{players}</Text>}
          </SplitRow>
          <ProgressBar value={playerCount / totalCount} label={players} />
          {isCompact && <Text variant="caption">{players}</Text>}
        </YStack>
        {!isCompact && (
          <XStack minWidth={BADGE_COLUMN_WIDTH} justifyContent="flex-end">
            <Badge {...badge} />
          </XStack>
        )}
      </XStack>
    </Touchable>
  );
}

function GroupList({ game, round }: { game: Game; round: Round }) {
  const { t } = useTranslation("game");
  const { totalCount } = countVerdicts(round);
  const hiddenCount = round.hiddenMemberIds.length;
  return (
    <ListGroup>
      {groupPicks(round).map((group) => (
        <GroupRow key={group.key} game={game} round={round} group={group} totalCount={totalCount} />
      ))}
      {hiddenCount > 0 && (
        <ListRow variant="setting" title={t("distribution.hidden", { count: hiddenCount })} />
      )}
      {totalCount === 0 && <ListRow variant="setting" title={t("distribution.empty")} />}
    </ListGroup>
  );
}

export function PickDistribution({ game, gameweek }: { game: Game; gameweek: number }) {
  const { t } = useTranslation("game");
  const query = useRound(game.id, gameweek);
  return (
    <>
      <SectionHeading
        title={t("distribution.title")}
        caption={query.data && describeVerdicts(query.data)}
      />
      <QueryState query={query} hasBanner={false} skeleton={<SkeletonRows count={3} />}>
        {(round) => <GroupList game={game} round={round} />}
      </QueryState>
    </>
  );
}
