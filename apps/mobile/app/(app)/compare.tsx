import { useLocalSearchParams } from "expo-router";

import { CompareScreen } from "@/components/insights/compare-screen";

export default function CompareRoute() {
  const { left, right, seasonId } = useLocalSearchParams();
  return (
    <CompareScreen
      initialTeamIds={{ left: Number(left), right: Number(right) }}
      seasonId={Number(seasonId) || undefined}
    />
  );
}
