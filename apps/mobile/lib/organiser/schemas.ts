import * as z from "zod";

import { createTextSchema } from "../text-schema";

const MAX_REASON_LENGTH = 200;
const MAX_TEXT_LENGTH = 500;

export const reasonSchema = z.object({
  reason: createTextSchema(1, MAX_REASON_LENGTH, "organiser:validation.reason"),
});

export const optionalReasonSchema = z.object({
  reason: createTextSchema(0, MAX_REASON_LENGTH, "organiser:validation.reason"),
});

export const noteSchema = z.object({
  note: createTextSchema(0, MAX_TEXT_LENGTH, "organiser:validation.note"),
});

export const announcementSchema = z.object({
  text: createTextSchema(1, MAX_TEXT_LENGTH, "organiser:validation.announcement"),
});
