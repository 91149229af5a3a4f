import { useLocalSearchParams } from "expo-router";

import { RecapScreen } from "@/components/recap/recap-screen";

export default function RecapRoute() {
  const { gameId, gameweek } = useLocalSearchParams<{ gameId: string; gameweek: string }>();
  return <RecapScreen gameId={gameId} gameweek={Number(gameweek)} />;
}
