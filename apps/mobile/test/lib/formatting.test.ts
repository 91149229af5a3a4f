import { ApiError } from "@stillin/api-client";

import { getErrorMessage } from "@/lib/error-messages";
import { formatDuration, formatSpokenDuration } from "@/lib/time/duration";
import {
  formatLongDate,
  formatRelativeDateTime,
  formatTime,
  formatWeekdayTime,
} from "@/lib/time/format";

const NOW = Date.parse("2027-01-15T23:50:00Z");

it.each([
  ["2027-01-14T08:52:00Z", "yesterday, 08:52"],
  ["2027-01-15T00:00:00Z", "today, 00:00"],
  ["2027-01-16T00:10:00Z", "tomorrow, 00:10"],
  ["2027-01-17T11:30:00Z", "Sun 17 Jan, 11:30"],
])("formatRelativeDateTime(%s) is %s", (instant, expected) => {
  expect(formatRelativeDateTime(instant, NOW)).toBe(expected);
});

it.each([
  ["2027-01-16T11:30:00Z", "Sat 11:30"],
  ["2027-01-22T11:30:00Z", "Fri 22 Jan, 11:30"],
  ["2027-01-14T11:30:00Z", "Thu 14 Jan, 11:30"],
])("formatWeekdayTime(%s) is %s", (instant, expected) => {
  expect(formatWeekdayTime(instant, NOW)).toBe(expected);
});

it("formats in the device's zone across the end of summer time", () => {
  expect(formatTime("2026-10-24T12:00:00Z")).toBe("13:00");
  expect(formatTime("2026-10-25T13:00:00Z")).toBe("13:00");
  expect(formatLongDate("2026-10-23T23:30:00Z")).toBe("Saturday 24 October");
});

it.each([
  [101_520, "1d 04h 12m", "1d 04h", "1 day 4 hours 12 minutes"],
  [3600, "1h 00m", "1h 00m", "1 hour"],
  [2528, "42m 08s", "42m 08s", "42 minutes"],
  [-5, "0m 00s", "0m 00s", "less than a minute"],
])("formats a duration of %d seconds", (seconds, expected, expectedCompact, expectedSpoken) => {
  expect(formatDuration(seconds * 1000)).toBe(expected);
  expect(formatDuration(seconds * 1000, true)).toBe(expectedCompact);
  expect(formatSpokenDuration(seconds * 1000)).toBe(expectedSpoken);
});

it.each([
  ["code_invalid", "That code isn't right. Check it and try again."],
  ["rate_limited", "Too many tries. Wait a little, then try again."],
  ["unknown_code", "Something went wrong. Please try again."],
])("translates error code %s without using the server's message", (code, expected) => {
  expect(getErrorMessage(new ApiError({ code, message: "Internal text." }), "auth")).toBe(expected);
});
