import { getServerNow, useServerTimeStore } from "@stillin/api-client";
import { useGames } from "@stillin/api-client/games";
import { useMe } from "@stillin/api-client/me";
import { useGameweeks } from "@stillin/api-client/season";
import { useCallback } from "react";

import { useAdapters } from "../adapters/context";
import { useForegroundEffect } from "../use-foreground-effect";
import { useNotificationPermission } from "./permission";
import { getPickDeadlines } from "./pick-deadlines";
import { buildReminderSchedule } from "./reminder-schedule";

/** Keeps the device's pending reminders equal to the schedule that the cached games imply. */
export function useLockReminders(): void {
  const { notifications } = useAdapters();
  const permission = useNotificationPermission();
  const isSwitchedOn = useMe().data?.notifyLockReminder;
  const { data: games } = useGames();
  const { data: season } = useGameweeks();
  const offsetMs = useServerTimeStore((state) => state.offsetMs);

  useForegroundEffect(
    useCallback(() => {
      // Data that has not loaded must not cancel the reminders of an earlier launch.
      if (permission === null || isSwitchedOn === undefined || !games) return;
      const remindedGames = permission === "granted" && isSwitchedOn ? games : [];
      const deadlines = remindedGames.flatMap((game) =>
        getPickDeadlines(game, game.seasonId === season?.seasonId ? season.items : []),
      );
      const schedule = buildReminderSchedule(deadlines, { serverNow: getServerNow(), offsetMs });
      void notifications.replaceSchedule(schedule);
    }, [notifications, permission, isSwitchedOn, games, season, offsetMs]),
  );
}
