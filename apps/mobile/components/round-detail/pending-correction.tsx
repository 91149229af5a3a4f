import type { Game } from "@stillin/api-client/games";
import type { Round } from "@stillin/api-client/rounds";
import { Avatar, Banner, ListGroup, ListRow } from "@stillin/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { TeamLookup } from "@/lib/football/teams";

interface PendingCorrectionProps {
  round: Round;
  game: Game;
  getTeam: TeamLookup;
}

/** Lists the members whom a late correction affects until the organiser applies it (rule 5.6). */
export function PendingCorrection({ round, game, getTeam }: PendingCorrectionProps) {
  const { t } = useTranslation("history");
  const isOrganiser = game.me.role === "organiser";
  const action = {
    label: t("correction.review"),
    onPress: () => router.push(`/games/${game.id}/organiser`),
  };
  return (
    <>
      <Banner
        tone="warning"
        message={t(isOrganiser ? "correction.organiser" : "correction.player", {
          organiser: game.organiserName,
        })}
        action={isOrganiser ? action : undefined}
      />
      <ListGroup>
        {round.picks.map(
          ({ id, displayName, teamId, outcome, correctedOutcome }) =>
            correctedOutcome !== null &&
            teamId !== null && (
              <ListRow
                key={id}
                title={displayName}
                leading={<Avatar name={displayName} />}
                subtitle={t("correction.change", {
                  team: getTeam(teamId).name,
                  previous: t(`correction.outcome.${outcome ?? "pending"}`),
                  current: t(`correction.outcome.${correctedOutcome}`),
                })}
              />
            ),
        )}
      </ListGroup>
    </>
  );
}
