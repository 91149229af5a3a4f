import { useLocalSearchParams } from "expo-router";

import { RulesScreen } from "@/components/rules/rules-screen";

export default function RulesRoute() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <RulesScreen gameId={gameId} />;
}
