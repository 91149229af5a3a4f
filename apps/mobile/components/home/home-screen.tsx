import { useGames } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { Button, EmptyState, Header, Screen, ShirtTrio, Skeleton, XStack } from "@stillin/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { SampleBadge } from "@/components/football/sample-badge";
import { TeamsState } from "@/components/football/teams-state";
import { PermissionCard } from "@/components/notifications/permission-card";
import { applyDeadlines, useDeadlineTime } from "@/lib/game/deadlines";
import { isOngoing, splitGames } from "@/lib/game/game-order";

import { FinishedGames } from "./finished-games";
import { GameCard } from "./game-card";
import { HomeHero } from "./home-hero";

const SKELETON = (
  <>
    <Skeleton height={44} radius={22} />
    <Skeleton height={210} radius={22} />
    <Skeleton height={124} radius={18} />
    <Skeleton height={124} radius={18} />
  </>
);

function openCreateGame() {
  router.push("/games/new");
}

function openJoinGame() {
  router.push("/join");
}

function NoGames() {
  const { t } = useTranslation("home");
  return (
    <EmptyState illustration={<ShirtTrio />} title={t("empty.title")} message={t("empty.message")}>
      <Button label={t("create")} onPress={openCreateGame} />
      <Button variant="secondary" label={t("join")} onPress={openJoinGame} />
    </EmptyState>
  );
}

function GameSections({ games }: { games: Game[] }) {
  const { t } = useTranslation("home");
  const now = useDeadlineTime(games);
  const { hero, ongoing, finished } = splitGames(games.map((game) => applyDeadlines(game, now)));

  return (
    <>
      <XStack gap={10}>
        <Button
          grow
          size="small"
          variant="secondary"
          icon={Plus}
          label={t("create")}
          onPress={openCreateGame}
        />
        <Button
          grow
          size="small"
          variant="secondary"
          icon={Ticket}
          label={t("join")}
          onPress={openJoinGame}
        />
      </XStack>
      {hero && <HomeHero game={hero} now={now} />}
      <PermissionCard games={games} />
      {ongoing.map((game) => (
        <GameCard key={game.id} game={game} />
      ))}
      {finished.length > 0 && <FinishedGames games={finished} />}
    </>
  );
}

/** Waits for the teams of each season with an ongoing game. A finished game's row names no team. */
function GameList({ games }: { games: Game[] }) {
  const seasonIds = new Set(games.filter(isOngoing).map((game) => game.seasonId));
  return [...seasonIds].reduce(
    (content, seasonId) => (
      <TeamsState seasonId={seasonId} skeleton={SKELETON}>
        {content}
      </TeamsState>
    ),
    <GameSections games={games} />,
  );
}

export function HomeScreen() {
  const { t } = useTranslation("home");
  const query = useGames();
  const sampleBadge = query.data?.some((game) => game.isSampleSeason) && <SampleBadge />;

  return (
    <Screen
      hasTabBar
      header={<Header variant="large" title={t("title")} actions={sampleBadge} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(games) => (games.length === 0 ? <NoGames /> : <GameList games={games} />)}
      </QueryState>
    </Screen>
  );
}
