import type { Game } from "@stillin/api-client/games";
import type { Round } from "@stillin/api-client/rounds";
import { Badge, HeroCard, HeroHeader, Text, XStack, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import type { groupRoundEntries } from "@/lib/game/round-entries";
import { formatDateTime } from "@/lib/time/format";

interface RoundTotalsHeroProps {
  round: Round;
  game: Game;
  groups: ReturnType<typeof groupRoundEntries>;
}

function getMessageKey({ state, isOverdue, isAllOut }: Round, { allOutRule }: Game) {
  if (isOverdue) return "overdue";
  return state === "settled" && isAllOut ? allOutRule : state;
}

export function RoundTotalsHero({ round, game, groups }: RoundTotalsHeroProps) {
  const { t } = useTranslation("history");
  const hasTotals = round.state === "settled" || round.state === "locked";
  const totals = groups.filter(({ group, entries }) => group !== "void" && entries.length > 0);
  return (
    <HeroCard>
      <HeroHeader title={game.name} trailing={<Badge label={t(`detail.state.${round.state}`)} />} />
      {hasTotals && (
        <XStack flexWrap="wrap" columnGap="$6" rowGap="$2">
          {totals.map(({ group, entries }) => (
            <YStack key={group} accessible>
              <Text variant="countdown" color={group === "through" ? "$accent" : "$text"}>
                {entries.length}
              </Text>
              <Text variant="label">{t(`groups.${group}`)}</Text>
            </YStack>
          ))}
        </XStack>
      )}
      <Text fontSize={13} color={round.isOverdue ? "$warning" : "$muted"}>
        {t(`detail.message.${getMessageKey(round, game)}`, { time: formatDateTime(round.lockAt) })}
      </Text>
    </HeroCard>
  );
}
