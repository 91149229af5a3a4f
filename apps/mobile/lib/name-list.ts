import { i18n } from "./i18n";

/** `Dan`, `Dan and Jo`, `Dan, Jo and Tom` or, above `maxCount` names, `Dan, Jo and 5 others`. */
export function formatNameList(members: { displayName: string }[], maxCount = Infinity): string {
  return formatList(
    members.map(({ displayName }) => displayName),
    maxCount,
  );
}

export function formatList(names: string[], maxCount = Infinity): string {
  if (names.length <= 1) return names.join("");
  const isTruncated = names.length > maxCount;
  const leadingNames = names.slice(0, isTruncated ? maxCount - 1 : -1);
  const last = isTruncated
    ? i18n.t("names.others", { count: names.length - leadingNames.length })
    : names.at(-1);
  return i18n.t("names.list", { names: leadingNames.join(", "), last });
}
