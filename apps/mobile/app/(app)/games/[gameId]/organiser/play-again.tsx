import { useLocalSearchParams } from "expo-router";

import { PlayAgainScreen } from "@/components/rematch/play-again-screen";

export default function PlayAgainRoute() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <PlayAgainScreen gameId={gameId} />;
}
