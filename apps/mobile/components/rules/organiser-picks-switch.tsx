import type { Game } from "@stillin/api-client/games";
import { useAllowOrganiserPicks } from "@stillin/api-client/membership";
import { FieldMessage, ListGroup, SectionLabel, SwitchRow } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/lib/error-messages";
import { canPlay } from "@/lib/game/pick-window";

/** A player's consent to picks that the organiser enters (rule 6.5). */
export function OrganiserPicksSwitch({ game }: { game: Game }) {
  const { t } = useTranslation("rules");
  const mutation = useAllowOrganiserPicks(game.id);
  if (!canPlay(game) || game.me.role === "organiser") return null;

  return (
    <>
      <SectionLabel>{t("organiserPicks.section")}</SectionLabel>
      <ListGroup>
        <SwitchRow
          title={t("organiserPicks.title", { organiser: game.organiserName })}
          subtitle={t("organiserPicks.body")}
          value={mutation.isPending ? mutation.variables : game.me.allowsOrganiserPicks}
          disabled={mutation.isPending}
          onValueChange={(isAllowed) => mutation.mutate(isAllowed)}
        />
      </ListGroup>
      {mutation.isError && <FieldMessage error={getErrorMessage(mutation.error, "rules")} />}
    </>
  );
}
