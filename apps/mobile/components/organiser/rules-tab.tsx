import { useResetJoinCode } from "@stillin/api-client/organiser";
import { ListGroup, SectionLabel, Text, useToast } from "@stillin/ui";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Handshake from "lucide-react-native/icons/handshake";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { RuleList } from "@/components/rules/rule-list";
import { formatDateTime } from "@/lib/time/format";

import { ActionRow } from "./action-row";
import { AnnouncementRow } from "./announcement-row";
import { ConfirmedActionRow } from "./confirmed-action-row";
import type { ConsoleSectionProps } from "./console-data";

function ResetJoinCodeRow({ gameId, code }: { gameId: string; code: string }) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const resetJoinCode = useResetJoinCode(gameId);
  return (
    <ConfirmedActionRow
      icon={RefreshCw}
      title={t("joinCode.action")}
      subtitle={t("joinCode.current", { code })}
      dialog={{
        title: t("joinCode.title"),
        message: t("joinCode.message", { code }),
        confirmLabel: t("joinCode.confirm"),
      }}
      onConfirm={() => resetJoinCode.mutateAsync(code)}
      onDone={({ joinCode }) => showToast(t("joinCode.done", { code: joinCode }))}
    />
  );
}

function GameRulings({ game, overview, onRuling }: ConsoleSectionProps) {
  const { t } = useTranslation("organiser");
  const gameweek = overview.voidableGameweek;
  const isRoundUnsettled = overview.sharedWinRefusal === "round_unsettled";
  if (gameweek === null && game.state !== "active") return null;
  return (
    <>
      <SectionLabel>{t("rules.interventions")}</SectionLabel>
      <ListGroup>
        {gameweek !== null && (
          <ActionRow
            icon={CalendarOff}
            tone="warning"
            title={t("rules.voidRound", { gameweek })}
            subtitle={t("rules.voidRoundHint")}
            onPress={() => onRuling({ type: "voidRound", gameweek })}
          />
        )}
        {game.state === "active" && (
          <ActionRow
            icon={Handshake}
            tone="warning"
            title={t("rules.sharedWin")}
            subtitle={t(isRoundUnsettled ? "errors.round_unsettled" : "rules.sharedWinHint")}
            disabled={isRoundUnsettled}
            onPress={() => onRuling({ type: "sharedWin" })}
          />
        )}
      </ListGroup>
    </>
  );
}

export function RulesTab(props: ConsoleSectionProps) {
  const { t } = useTranslation("organiser");
  const { game, overview } = props;
  return (
    <>
      <ListGroup>
        {overview.canEdit && (
          <ActionRow
            icon={Pencil}
            title={t("rules.edit")}
            subtitle={t("rules.editHint", { time: formatDateTime(game.joinDeadline) })}
            onPress={() => router.push(`/games/${game.id}/organiser/edit`)}
          />
        )}
        {overview.canEdit && game.joinCode !== null && (
          <ResetJoinCodeRow gameId={game.id} code={game.joinCode} />
        )}
        <AnnouncementRow game={game} />
      </ListGroup>
      <GameRulings {...props} />
      {overview.canChangeStatus && <Text variant="caption">{t("rules.memberHint")}</Text>}
      <SectionLabel>{t("rules.chosen")}</SectionLabel>
      <RuleList game={game} />
      {!overview.canEdit && <Text variant="caption">{t("rules.fixed")}</Text>}
    </>
  );
}
