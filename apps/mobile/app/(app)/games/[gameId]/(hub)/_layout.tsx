import { useLocalSearchParams } from "expo-router";

import { GameHub } from "@/components/game/game-hub";

export default function GameLayout() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <GameHub gameId={gameId} />;
}
