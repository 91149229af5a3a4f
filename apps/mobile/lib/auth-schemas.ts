import * as z from "zod";

import { withMessage } from "./error-messages";
import { createTextSchema } from "./text-schema";

export const SIGN_IN_CODE_LENGTH = 6;

const DISPLAY_NAME_MIN_LENGTH = 2;
const DISPLAY_NAME_MAX_LENGTH = 24;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, withMessage("auth:validation.email")),
});

export const codeFormSchema = z.object({
  code: z.string().length(SIGN_IN_CODE_LENGTH, withMessage("auth:validation.code")),
});

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(
    DISPLAY_NAME_MIN_LENGTH,
    DISPLAY_NAME_MAX_LENGTH,
    "auth:validation.displayName",
  ),
});
