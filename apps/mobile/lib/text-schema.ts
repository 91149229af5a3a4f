import * as z from "zod";

import { withMessage } from "./error-messages";
import type { TranslationKey } from "./i18n";

/** A trimmed string whose length is measured as the server measures it. */
export function createTextSchema(minLength: number, maxLength: number, message: TranslationKey) {
  return z
    .string()
    .trim()
    .normalize("NFC")
    .refine((text) => {
      // The server counts code points; String.length counts an emoji as two.
      const codePointCount = Array.from(text).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, withMessage(message));
}
