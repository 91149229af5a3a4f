import { useLocalSearchParams } from "expo-router";

import { EditGameScreen } from "@/components/organiser/edit-game-screen";

export default function EditGameRoute() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <EditGameScreen gameId={gameId} />;
}
