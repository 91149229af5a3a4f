import { useLocalSearchParams } from "expo-router";

import { MemberScreen } from "@/components/organiser-member/member-screen";

export default function MemberRoute() {
  const { gameId, memberId } = useLocalSearchParams<{ gameId: string; memberId: string }>();
  return <MemberScreen gameId={gameId} memberId={memberId} />;
}
