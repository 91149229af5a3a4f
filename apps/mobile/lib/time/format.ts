import { getServerNow } from "@stillin/api-client";
import { daysInWeek } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

import { i18n } from "../i18n";

/** An ISO 8601 string, milliseconds since the epoch, or a Date. Shown in the device's zone. */
export type Instant = string | number | Date;

/** `11:30` */
export function formatTime(instant: Instant): string {
  return format(instant, "HH:mm");
}

/** `Sat 16 Jan` */
export function formatDate(instant: Instant): string {
  return format(instant, "EEE d MMM");
}

/** `Saturday 16 January` */
export function formatLongDate(instant: Instant): string {
  return format(instant, "EEEE d MMMM");
}

/** `Sat 16 Jan, 11:30` */
export function formatDateTime(instant: Instant): string {
  return format(instant, "EEE d MMM, HH:mm");
}

/** `today, 11:30`, `tomorrow, 11:30` or `yesterday, 11:30`; otherwise `Sat 16 Jan, 11:30`. */
export function formatRelativeDateTime(instant: Instant, now = getServerNow()): string {
  const time = formatTime(instant);
  switch (differenceInCalendarDays(instant, now)) {
    case -1:
      return i18n.t("time.yesterday", { time });
    case 0:
      return i18n.t("time.today", { time });
    case 1:
      return i18n.t("time.tomorrow", { time });
    default:
      return formatDateTime(instant);
  }
}

/** `Sat 11:30` from today to six days ahead, where the weekday is unambiguous; else with the date. */
export function formatWeekdayTime(instant: Instant, now = getServerNow()): string {
  const dayCount = differenceInCalendarDays(instant, now);
  const isWithinWeek = dayCount >= 0 && dayCount < daysInWeek;
  return isWithinWeek ? format(instant, "EEE HH:mm") : formatDateTime(instant);
}
