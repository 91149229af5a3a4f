import { getApiConfig } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import { parse } from "expo-linking";

import { i18n } from "./i18n";
import { formatDateTime } from "./time/format";

export const JOIN_CODE_LENGTH = 6;

const CODE = `([A-Z\\d]{${JOIN_CODE_LENGTH}})`;
/** The server's alphabet has no look-alike characters, which rules out most words. */
const STRICT_CODE = `([2-9AC-HJKMNP-RTV-Y]{${JOIN_CODE_LENGTH}})`;
/** A URL up to its query, which `parse` would reject if it held a stray percent sign. */
const LINK_PATTERN = /\w+:\/\/[^\s?#]+/g;
const JOIN_PATH_PATTERN = new RegExp(`join/+${CODE}\\b`, "i");

/** In order of confidence: a labelled code, and a word in capitals. */
const MESSAGE_PATTERNS = [
  new RegExp(`\\bcode(?: is)?\\W+${STRICT_CODE}\\b`, "i"),
  new RegExp(`\\b${STRICT_CODE}\\b`),
];

/** The server's invite page, which opens the app. */
export function buildInviteUrl(code: string): string {
  return `${getApiConfig().baseUrl.replace(/\/+$/, "")}/join/${code}`;
}

export function buildInviteMessage(game: Pick<Game, "name" | "joinDeadline">, code: string) {
  return i18n.t("invite:message", {
    name: game.name,
    code,
    deadline: formatDateTime(game.joinDeadline),
    url: buildInviteUrl(code),
  });
}

/** The code in `https://host/join/CODE`, or in `app://join/CODE`, where `join` is the host name. */
function parseInviteLink(url: string): string | undefined {
  const { hostname, path } = parse(url);
  return JOIN_PATH_PATTERN.exec([hostname, path].join("/"))?.[1];
}

/**
 * Returns the code, complete or partial, in typed text, a link or an invite message (rule 1.4).
 * Returns null for longer text that holds no code.
 */
export function extractJoinCode(text: string): string | null {
  const normalised = text.normalize("NFKC");
  const typed = normalised.replace(/[\W_]/g, "").toUpperCase();
  // One more character than a code is a keystroke in a full field, not a paste.
  if (typed.length <= JOIN_CODE_LENGTH + 1) return typed.slice(0, JOIN_CODE_LENGTH);
  const codes = [
    ...(normalised.match(LINK_PATTERN) ?? []).map(parseInviteLink),
    ...MESSAGE_PATTERNS.map((pattern) => pattern.exec(normalised)?.[1]),
  ];
  return codes.find((code) => code !== undefined)?.toUpperCase() ?? null;
}
