import type { InboxNotification } from "@stillin/api-client/notifications";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { i18n } from "../i18n";
import { formatLongDate } from "../time/format";

interface InboxDay {
  key: string;
  title: string;
  rows: InboxNotification[];
}

function formatDay(instant: string, now: number): string {
  const ageInDays = differenceInCalendarDays(now, instant);
  if (ageInDays === 0) return i18n.t("inbox:today");
  return ageInDays === 1 ? i18n.t("inbox:yesterday") : formatLongDate(instant);
}

/** Groups `items` by their day in the device's zone, and keeps their order. */
export function groupByDay(items: InboxNotification[], now: number): InboxDay[] {
  const days = new Map<string, InboxDay>();
  for (const item of items) {
    const title = formatDay(item.createdAt, now);
    const day = days.get(title) ?? { key: title, title, rows: [] };
    day.rows.push(item);
    days.set(title, day);
  }
  return [...days.values()];
}
