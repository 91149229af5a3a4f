import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";
import { useRound } from "@stillin/api-client/rounds";
import { HeroStatus } from "@stillin/ui";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useTeamLookup } from "@/lib/football/teams";
import { getProvisionalVerdict } from "@/lib/game/hero-state";
import { describeOwnPick } from "@/lib/game/status-text";

export function ProvisionalStatus({ game, pick }: { game: Game; pick: OwnPick }) {
  const { t } = useTranslation("game");
  const getTeam = useTeamLookup(game.seasonId);
  const verdict = getProvisionalVerdict(game, pick, useRound(game.id, pick.gameweek).data);
  if (!verdict)
    return <HeroStatus variant="neutral" icon={Clock} label={describeOwnPick(pick, getTeam)} />;

  const isSafe = verdict === "through" || verdict === "allOut";
  return (
    <HeroStatus
      variant={isSafe ? "positive" : "urgent"}
      icon={isSafe ? Check : TriangleAlert}
      label={t(`asItStands.${verdict === "allOut" ? game.allOutRule : verdict}`)}
    />
  );
}
