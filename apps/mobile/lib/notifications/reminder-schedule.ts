import { millisecondsInHour } from "date-fns/constants";

import type { ScheduledAlert } from "../adapters/types";
import { groupBy } from "../group-by";
import type { Group } from "../group-by";
import { i18n } from "../i18n";
import { formatRelativeDateTime } from "../time/format";
import type { PickDeadline } from "./pick-deadlines";

const LEAD_HOURS = [24, 2];

/** iOS keeps at most this many pending notifications for an app. */
const MAX_ALERT_COUNT = 64;

interface Clock {
  serverNow: number;
  /** Server time minus device time. */
  offsetMs: number;
}

function createReminder(
  key: string,
  group: Group<PickDeadline>,
  leadHours: number,
  offsetMs: number,
): ScheduledAlert {
  const [{ game, kind, gameweek, closesAt }] = group;
  const dueAt = Date.parse(closesAt) - leadHours * millisecondsInHour;
  const time = formatRelativeDateTime(closesAt, dueAt);
  const games = i18n.t("inbox:reminder.games", { name: game.name, count: group.length });
  // The Pick sheet is not opened for `following`, since the user may be out by then.
  const gameHref = kind === "following" ? `/games/${game.id}` : `/games/${game.id}?pick=1`;
  return {
    id: `${key}-${leadHours}h`,
    triggerAt: dueAt - offsetMs,
    title: i18n.t(`inbox:reminder.${kind}.title`, { games }),
    body: i18n.t(`inbox:reminder.${kind}.body`, { gameweek, time }),
    target: { href: group.length === 1 ? gameHref : "/" },
  };
}

/** The future alerts for `deadlines`, earliest first, with trigger times on the device's clock. */
export function buildReminderSchedule(
  deadlines: PickDeadline[],
  { serverNow, offsetMs }: Clock,
): ScheduledAlert[] {
  // Games that share a deadline share its alerts.
  return groupBy(deadlines, ({ kind, closesAt }) => `${kind}-${Date.parse(closesAt)}`)
    .flatMap(([key, group]) =>
      LEAD_HOURS.map((hours) => createReminder(key, group, hours, offsetMs)),
    )
    .filter(({ triggerAt }) => triggerAt + offsetMs > serverNow)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_ALERT_COUNT);
}
