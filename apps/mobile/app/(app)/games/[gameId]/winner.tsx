import { useLocalSearchParams } from "expo-router";

import { WinnerScreen } from "@/components/winner/winner-screen";

export default function WinnerRoute() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <WinnerScreen gameId={gameId} />;
}
