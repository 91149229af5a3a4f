import { invalidateGame } from "@stillin/api-client";
import { useAuditEntries } from "@stillin/api-client/audit";
import { useGame } from "@stillin/api-client/games";
import type { Game } from "@stillin/api-client/games";
import { fetchGameExport } from "@stillin/api-client/organiser";
import type { Ruling } from "@stillin/api-client/rulings";
import { IconButton, Screen, ScreenScroll, SegmentedControl, Text } from "@stillin/ui";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { StaleDataBanner } from "@/components/common/stale-data-banner";
import { AuditList } from "@/components/history/audit-list";
import { useShare } from "@/lib/share";

import { ConsoleData } from "./console-data";
import type { ConsoleProps } from "./console-data";
import { ConsoleSummary } from "./console-summary";
import { MembersTab } from "./members-tab";
import { RulesTab } from "./rules-tab";
import { RulingDialog } from "./ruling-dialog";

const TABS = ["members", "rules", "audit"] as const;

function ExportButton({ game }: { game: Game }) {
  const { t } = useTranslation("organiser");
  const { startSharing, isSharing } = useShare(async (sharing) =>
    sharing.shareFile({
      name: t("export.fileName", { name: game.name }),
      mimeType: "text/csv",
      content: await fetchGameExport(game.id),
    }),
  );
  return (
    <IconButton
      icon={Download}
      label={t("export.action")}
      disabled={isSharing}
      onPress={startSharing}
    />
  );
}

function AuditTab({ gameId }: { gameId: string }) {
  const { t } = useTranslation("organiser");
  return (
    <>
      <Text variant="caption">{t("audit.hint")}</Text>
      <AuditList query={useAuditEntries(gameId)} emptyMessage={t("audit.empty")} />
    </>
  );
}

function ConsoleTabs(props: ConsoleProps) {
  const { t } = useTranslation("organiser");
  const { game } = props;
  const gameQuery = useGame(game.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>("members");
  const [ruling, setRuling] = useState<Ruling | null>(null);

  const header = (
    <>
      <StaleDataBanner query={gameQuery} />
      <ConsoleSummary {...props} onRuling={setRuling} />
      <SegmentedControl
        label={t("tabs.label")}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <>
      {tab === "members" ? (
        <MembersTab {...props} header={header} onRuling={setRuling} />
      ) : (
        <ScreenScroll onRefresh={() => invalidateGame(game.id)}>
          {header}
          {tab === "rules" && <RulesTab {...props} onRuling={setRuling} />}
          {tab === "audit" && <AuditTab gameId={game.id} />}
        </ScreenScroll>
      )}
      {ruling && <RulingDialog game={game} ruling={ruling} onClose={() => setRuling(null)} />}
    </>
  );
}

export function ConsoleScreen({ gameId }: { gameId: string }) {
  const { t } = useTranslation("organiser");
  const { data: game } = useGame(gameId);
  const actions = game?.me.role === "organiser" && <ExportButton game={game} />;
  return (
    <Screen variant="fixed" header={<BackHeader title={t("title")} actions={actions} />}>
      <ConsoleData gameId={gameId}>{(props) => <ConsoleTabs {...props} />}</ConsoleData>
    </Screen>
  );
}
