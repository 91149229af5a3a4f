import type { InboxNotification } from "@stillin/api-client/notifications";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { groupBy } from "../group-by";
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
  const days = groupBy(items, ({ createdAt }) => formatDay(createdAt, now));
  return days.map(([title, rows]) => ({ key: title, title, rows }));
}
