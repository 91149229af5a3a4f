import type { Game } from "@stillin/api-client/games";
import type { OwnPick } from "@stillin/api-client/picks";
import type { RulingOutcome } from "@stillin/api-client/rulings";
import { useTeams } from "@stillin/api-client/season";
import type { Team } from "@stillin/api-client/season";
import {
  Button,
  FieldLabel,
  SegmentedControl,
  Sheet,
  ShirtTag,
  Text,
  Touchable,
  XStack,
  YStack,
} from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/common/query-state";
import { RulingDialog } from "@/components/organiser/ruling-dialog";
import { compareTeamNames } from "@/lib/football/teams";

const OUTCOMES = ["win", "draw", "loss", "postponed", "void"] as const;

interface TeamGridProps {
  teams: Team[];
  selectedId: number | null;
  onSelect: (teamId: number) => void;
}

function TeamGrid({ teams, selectedId, onSelect }: TeamGridProps) {
  const { t } = useTranslation("organiser");
  return (
    <XStack role="radiogroup" aria-label={t("override.team")} flexWrap="wrap">
      {teams.map(({ id, name, shortName, shirt }) => (
        <YStack key={id} width="20%" padding={2}>
          <Touchable
            role="radio"
            aria-label={name}
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
          >
            <YStack
              paddingVertical={6}
              borderRadius="$input"
              borderWidth={2}
              borderColor={id === selectedId ? "$accent" : "transparent"}
              backgroundColor={id === selectedId ? "$successTint" : "$card"}
            >
              <ShirtTag shirt={shirt} label={shortName} size={32} />
            </YStack>
          </Touchable>
        </YStack>
      ))}
    </XStack>
  );
}

export interface OverrideTarget {
  pick: OwnPick;
  displayName: string;
  /** The pick's current result, in words. */
  result: string;
}

/** Chooses the outcome, and optionally the team, of one member's settled round. Open on mount. */
export function OverrideSheet({
  game,
  pick,
  displayName,
  result,
  onClose,
}: OverrideTarget & { game: Game; onClose: () => void }) {
  const { t } = useTranslation(["organiser", "common"]);
  const { memberId, gameweek } = pick;
  const teamsQuery = useTeams(game.seasonId);
  const [outcome, setOutcome] = useState<RulingOutcome>("win");
  const [selectedId, setSelectedId] = useState(pick.teamId);
  const [isConfirming, setIsConfirming] = useState(false);
  const teamId = outcome === "void" || selectedId === pick.teamId ? null : selectedId;

  return (
    <Sheet
      isOpen
      title={t("override.title", { name: displayName })}
      subtitle={t("override.subtitle", { gameweek, result })}
      closeLabel={t("common:actions.close")}
      onClose={onClose}
      footer={<Button label={t("common:actions.continue")} onPress={() => setIsConfirming(true)} />}
      dialog={
        isConfirming && (
          <RulingDialog
            game={game}
            ruling={{ type: "override", memberId, gameweek, outcome, teamId }}
            memberName={displayName}
            onClose={() => setIsConfirming(false)}
            onApplied={onClose}
          />
        )
      }
    >
      <SegmentedControl
        variant="radio"
        label={t("override.outcome")}
        options={OUTCOMES.map((value) => ({ value, label: t(`override.outcomes.${value}`) }))}
        value={outcome}
        onChange={setOutcome}
      />
      {outcome === "void" ? (
        <Text variant="caption">{t("override.byeHint")}</Text>
      ) : (
        <YStack gap={6}>
          <FieldLabel>{t("override.team")}</FieldLabel>
          <Text variant="caption">{t("override.teamHint")}</Text>
          <QueryState query={teamsQuery} hasBanner={false}>
            {(teamsById) => (
              <TeamGrid
                teams={Object.values(teamsById).sort(compareTeamNames)}
                selectedId={selectedId}
                onSelect={(id) => setSelectedId(id === selectedId ? pick.teamId : id)}
              />
            )}
          </QueryState>
        </YStack>
      )}
    </Sheet>
  );
}
