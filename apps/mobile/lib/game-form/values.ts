import { ApiError } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import * as z from "zod";

import { createTextSchema } from "../text-schema";

const NAME_MIN_LENGTH = 3;
const NAME_MAX_LENGTH = 40;
const VALIDATED_FIELDS = ["name", "joinDeadline", "startGameweek"] as const;

/** The server alone judges the schedule (rule 1.1). */
export const gameFormSchema = z.object({
  name: createTextSchema(NAME_MIN_LENGTH, NAME_MAX_LENGTH, "create:validation.name"),
  startGameweek: z.number(),
  joinDeadline: z.string(),
  isOrganiserPlaying: z.boolean(),
  drawRule: z.enum(["eliminate", "survive"]),
  noPickRule: z.enum(["eliminate", "autoAssignFirstAvailable"]),
  postponeRule: z.enum(["survive", "eliminate", "repick"]),
  allOutRule: z.enum(["sharedWin", "reinstateAll"]),
  extraLives: z.number(),
});

export type GameFormValues = z.infer<typeof gameFormSchema>;

/** Rule 1.2. The schedule's defaults depend on the season. */
export const DEFAULT_VALUES = {
  name: "",
  isOrganiserPlaying: true,
  drawRule: "eliminate",
  noPickRule: "eliminate",
  postponeRule: "survive",
  allOutRule: "reinstateAll",
  extraLives: 0,
} satisfies Partial<GameFormValues>;

/** The form's fields of `game`, without its other properties. */
export function getFormValues(game: Game): GameFormValues {
  const joinDeadline = new Date(game.joinDeadline).toISOString();
  return gameFormSchema.extend({ name: z.string() }).parse({ ...game, joinDeadline });
}

/** The values that differ from `initial`. The server validates the two schedule fields as a pair. */
export function getChangedValues(
  initial: GameFormValues,
  values: GameFormValues,
): Partial<GameFormValues> {
  const changedNames = gameFormSchema.keyof().options.filter((key) => initial[key] !== values[key]);
  const { startGameweek, joinDeadline } = values;
  const isRescheduled =
    changedNames.includes("startGameweek") || changedNames.includes("joinDeadline");
  return {
    ...Object.fromEntries(changedNames.map((name) => [name, values[name]])),
    ...(isRescheduled && { startGameweek, joinDeadline }),
  };
}

/** The fields that the server rejected, each with the translation key of its message. */
export function listServerFieldErrors(error: unknown) {
  if (!(error instanceof ApiError)) return [];
  return VALIDATED_FIELDS.filter((name) => name in error.fields).map((name) => ({
    name,
    message: name === "name" ? "create:validation.name" : `create:errors.${error.code}`,
  }));
}
