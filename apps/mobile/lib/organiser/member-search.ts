import type { Member } from "@stillin/api-client/members";

import { compareNames } from "../compare-names";
import { STATUS_ORDER } from "../game/standings";

/** Characters that have no decomposition into a base letter and a mark. */
const BASE_CHARACTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  "’": "'",
  "‘": "'",
};

function normaliseText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (character) => BASE_CHARACTERS[character] ?? character);
}

/**
 * The members whose name or note contains every word of `searchText`, ignoring case and accents.
 * Ordered by status, then by name.
 */
export function searchMembers(members: Member[], searchText: string): Member[] {
  const words = normaliseText(searchText).split(/\s+/);
  return members
    .filter(({ displayName, organiserNote }) => {
      const text = normaliseText(`${displayName} ${organiserNote ?? ""}`);
      return words.every((word) => text.includes(word));
    })
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        compareNames(first.displayName, second.displayName),
    );
}
