import * as z from "zod";

import { withMessage } from "./error-messages";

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
  displayName: z
    .string()
    .trim()
    .normalize("NFC")
    .refine((name) => {
      // The server counts code points; String.length counts an emoji as two.
      const codePointCount = Array.from(name).length;
      return codePointCount >= DISPLAY_NAME_MIN_LENGTH && codePointCount <= DISPLAY_NAME_MAX_LENGTH;
    }, withMessage("auth:validation.displayName")),
});
