import type { Consequence, Ruling } from "@stillin/api-client/rulings";

import { i18n } from "../i18n";
import { formatNameList } from "../name-list";

const MAX_NAME_COUNT = 8;

function describeGroup(key: "winners" | "membersOut" | "membersBackIn", preview: Consequence) {
  const members = preview[key] ?? [];
  if (members.length === 0) return null;
  const names = formatNameList(members, MAX_NAME_COUNT);
  return i18n.t(`organiser:consequence.${key}`, { names, count: members.length });
}

/** The effect on the ruling's own member, where the lists of the preview do not state it. */
function describeTarget(ruling: Ruling, preview: Consequence, name: string): string | null {
  if (!("memberId" in ruling) || !preview.status) return null;
  if (preview.status === "removed") return i18n.t("organiser:consequence.removed", { name });
  const { winners = [], membersOut = [], membersBackIn = [] } = preview;
  const isListed = [...winners, ...membersOut, ...membersBackIn].some(
    ({ id }) => id === ruling.memberId,
  );
  return isListed ? null : i18n.t(`organiser:consequence.status.${preview.status}`, { name });
}

interface ConsequenceContext {
  /** The name of the ruling's member, if it has one. */
  name: string;
  hasExtraLives: boolean;
}

/** The sentences that say what `ruling` would do, from the server's preview of it. */
export function listConsequences(
  ruling: Ruling,
  preview: Consequence,
  { name, hasExtraLives }: ConsequenceContext,
): string[] {
  if (!preview.hasChanged) return [i18n.t("organiser:consequence.unchanged")];
  if (ruling.type === "cancellation") return [i18n.t("organiser:consequence.cancelled")];

  const { byeCount = 0, livesLeft, winners = [] } = preview;
  const isRemoval = preview.status === "removed" && "memberId" in ruling;
  const membersOut = preview.membersOut?.filter(({ id }) => !isRemoval || id !== ruling.memberId);
  const hasLives = hasExtraLives && preview.status === "alive" && typeof livesLeft === "number";
  const sentences = [
    describeTarget(ruling, preview, name),
    describeGroup("membersOut", { ...preview, membersOut }),
    describeGroup("membersBackIn", preview),
    byeCount > 0 && i18n.t("organiser:consequence.byes", { count: byeCount }),
    hasLives && i18n.t("organiser:consequence.lives", { name, count: livesLeft }),
    describeGroup("winners", preview),
    winners.length > 0 && i18n.t("organiser:consequence.finished"),
    preview.isReopening && i18n.t("organiser:consequence.reopening"),
  ].filter((sentence) => typeof sentence === "string");

  return [
    ...(sentences.length > 0 ? sentences : [i18n.t("organiser:consequence.nobodyAffected")]),
    ...(preview.affectsOrganiser ? [i18n.t("organiser:consequence.affectsOrganiser")] : []),
  ];
}
