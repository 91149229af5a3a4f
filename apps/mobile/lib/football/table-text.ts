import { i18n } from "../i18n";

const ORDINAL_CATEGORIES = ["other", "one", "two", "few"] as const;

/** Formats 2 as "2nd". Hermes has no `Intl.PluralRules` to select the ordinal category. */
export function formatPosition(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const category = isTeen ? "other" : (ORDINAL_CATEGORIES[position % 10] ?? "other");
  return i18n.t(`insights:ordinal.${category}`, { position });
}

export function formatGoalDifference(difference: number): string {
  if (difference < 0) return `−${-difference}`;
  return difference > 0 ? `+${difference}` : "0";
}
