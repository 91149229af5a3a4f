import type { Game } from "@stillin/api-client/games";
import { Banner, HeroCard, SplitRow } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { RematchCard } from "@/components/rematch/rematch-card";
import { describeWinners } from "@/lib/game/status-text";
import { listMissingGuestPicks } from "@/lib/organiser/pick-entry";

import type { ConsoleSectionProps } from "./console-data";
import { GuestPicks } from "./guest-picks";
import { HeroTitle } from "./hero-title";
import { PickProgressHero } from "./pick-progress-hero";

function IdleHero({ game }: { game: Game }) {
  const { t } = useTranslation("organiser");
  const idleText = { title: t("hero.idle.title"), detail: t("hero.idle.detail") };
  const text = {
    open: idleText,
    active: idleText,
    finished: { title: t("hero.finished"), detail: describeWinners(game) },
    cancelled: { title: t("hero.cancelled"), detail: game.endNote },
  }[game.state];
  return (
    <HeroCard>
      <SplitRow>
        <HeroTitle {...text} />
      </SplitRow>
    </HeroCard>
  );
}

/** Everything that waits for the organiser, shown above the console's tabs. */
export function ConsoleSummary({ game, overview, members, onRuling }: ConsoleSectionProps) {
  const { t } = useTranslation("organiser");
  return (
    <>
      {overview.pickProgress ? (
        <PickProgressHero game={game} progress={overview.pickProgress} />
      ) : (
        <IdleHero game={game} />
      )}
      {overview.pendingCorrectionGameweeks.map((gameweek) => (
        <Banner
          key={gameweek}
          tone="warning"
          message={t("correction.message", { gameweek })}
          action={{
            label: t("correction.action"),
            onPress: () => onRuling({ type: "correction", gameweek }),
          }}
        />
      ))}
      <GuestPicks game={game} entries={listMissingGuestPicks(game, members)} />
      <RematchCard game={game} />
    </>
  );
}
