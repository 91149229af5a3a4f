import { getServerNow } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { useGameweeks } from "@stillin/api-client/season";
import { EmptyState, Screen, Skeleton, SkeletonRows } from "@stillin/ui";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { StaleDataBanner } from "@/components/common/stale-data-banner";
import { getDefaultSchedule, listUpcomingGameweeks } from "@/lib/game-form/schedule";
import { DEFAULT_VALUES, getFormValues } from "@/lib/game-form/values";
import type { GameFormValues } from "@/lib/game-form/values";

import { GameForm } from "./game-form";
import type { GameFormOptions } from "./game-form";

export const GAME_FORM_SKELETON = (
  <>
    <Skeleton height={50} radius={14} />
    <SkeletonRows count={3} />
    <Skeleton height={280} radius={18} />
  </>
);

interface GameFormScreenProps extends GameFormOptions {
  /** The open game to edit. */
  game?: Game;
  /** Overrides the defaults of a new game. */
  initialValues?: Partial<GameFormValues>;
}

/** Loads the season's gameweeks, which the form's schedule depends on. */
export function GameFormScreen({ game, initialValues, ...options }: GameFormScreenProps) {
  const { t } = useTranslation("create");
  const query = useGameweeks(game?.seasonId);
  const now = getServerNow();
  const upcoming = listUpcomingGameweeks(query.data?.items ?? [], now);
  const schedule = getDefaultSchedule(upcoming, now);

  if (schedule) {
    const defaultValues = game
      ? getFormValues(game)
      : { ...DEFAULT_VALUES, ...schedule, ...initialValues };
    return (
      <GameForm
        {...options}
        defaultValues={defaultValues}
        upcoming={upcoming}
        banner={<StaleDataBanner query={query} />}
      />
    );
  }
  return (
    <Screen header={<BackHeader title={options.title} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={GAME_FORM_SKELETON}>
        {() => (
          <EmptyState
            icon={CalendarOff}
            tone="neutral"
            title={t("noSeason.title")}
            message={t("noSeason.body")}
          />
        )}
      </QueryState>
    </Screen>
  );
}
