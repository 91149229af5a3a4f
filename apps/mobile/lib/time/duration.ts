import { i18n } from "../i18n";

function splitDuration(durationMs: number) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return {
    days: Math.floor(totalSeconds / 86_400),
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

/** `1d 04h 12m` (`1d 04h` if `isCompact`), `4h 12m` or `42m 08s`. Negative input counts as zero. */
export function formatDuration(durationMs: number, isCompact = false): string {
  const { days, hours, minutes, seconds } = splitDuration(durationMs);
  if (days > 0) {
    const key = isCompact ? "time.daysHours" : "time.daysHoursMinutes";
    return i18n.t(key, { days, hours: padNumber(hours), minutes: padNumber(minutes) });
  }
  if (hours > 0) return i18n.t("time.hoursMinutes", { hours, minutes: padNumber(minutes) });
  return i18n.t("time.minutesSeconds", { minutes, seconds: padNumber(seconds) });
}

/** `1 day 4 hours 12 minutes`, for screen readers, which read `12m` as metres. */
export function formatSpokenDuration(durationMs: number): string {
  const duration = splitDuration(durationMs);
  const parts = (["days", "hours", "minutes"] as const)
    .filter((unit) => duration[unit] > 0)
    .map((unit) => i18n.t(`time.${unit}`, { count: duration[unit] }));
  return parts.length > 0 ? parts.join(" ") : i18n.t("time.underOneMinute");
}
