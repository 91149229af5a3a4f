import { useLocalSearchParams } from "expo-router";

import { ConsoleScreen } from "@/components/organiser/console-screen";

export default function ConsoleRoute() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ConsoleScreen gameId={gameId} />;
}
