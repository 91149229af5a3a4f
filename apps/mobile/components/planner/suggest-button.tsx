import { useIsConnected } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useRequestSuggestion } from "@stillin/api-client/plans";
import type { MemberPlan, PlanSuggestion } from "@stillin/api-client/plans";
import { Button, useToast } from "@stillin/ui";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/lib/use-error-toast";

import { SuggestionSheet } from "./suggestion-sheet";

const SUGGESTED_WEEK_COUNT = 5;

export function SuggestButton({ game, plan }: { game: Game; plan: MemberPlan }) {
  const { t } = useTranslation("planner");
  const { showToast } = useToast();
  const isConnected = useIsConnected();
  const showError = useErrorToast("planner");
  const request = useRequestSuggestion(game.id);
  const [suggestion, setSuggestion] = useState<PlanSuggestion | null>(null);

  function showSuggestion(result: PlanSuggestion): void {
    if (result.items.some(({ isSuggested }) => isSuggested)) setSuggestion(result);
    else showToast(t("suggestion.nothingLeft"), "info");
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Sparkles}
        label={t("suggestion.action")}
        disabled={!isConnected}
        loading={request.isPending}
        onPress={() =>
          request.mutate(SUGGESTED_WEEK_COUNT, { onSuccess: showSuggestion, onError: showError })
        }
      />
      {suggestion && (
        <SuggestionSheet
          game={game}
          plan={plan}
          suggestion={suggestion}
          onClose={() => setSuggestion(null)}
        />
      )}
    </>
  );
}
