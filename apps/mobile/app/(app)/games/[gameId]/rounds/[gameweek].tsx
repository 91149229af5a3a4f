import { useLocalSearchParams } from "expo-router";

import { RoundScreen } from "@/components/round-detail/round-screen";

export default function RoundRoute() {
  const { gameId, gameweek } = useLocalSearchParams<{ gameId: string; gameweek: string }>();
  return <RoundScreen gameId={gameId} gameweek={Number(gameweek)} />;
}
