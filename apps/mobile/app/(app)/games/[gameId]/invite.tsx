import { useLocalSearchParams } from "expo-router";

import { InviteScreen } from "@/components/invite/invite-screen";

export default function InviteRoute() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <InviteScreen gameId={gameId} />;
}
