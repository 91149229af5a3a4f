import { ApiError } from "@stillin/api-client";
import type { FieldError } from "react-hook-form";

import { i18n } from "./i18n";
import type { Namespace, TranslationKey } from "./i18n";

/**
 * Returns the user text for the API error `code`: `errors.CODE` in `namespace`, then `CODE` in the
 * `errors` namespace, then a generic message.
 */
export function getCodeMessage(code: string, namespace?: Namespace): string {
  const featureKeys = namespace ? [`${namespace}:errors.${code}`] : [];
  return i18n.t([...featureKeys, `errors:${code}`], { defaultValue: i18n.t("errors:unexpected") });
}

export function getErrorMessage(error: unknown, namespace?: Namespace): string {
  return getCodeMessage(error instanceof ApiError ? error.code : "unexpected", namespace);
}

/** Builds the parameters of a zod check whose message is the type-checked translation `key`. */
export function withMessage(key: TranslationKey): { error: string } {
  return { error: key };
}

/** Translates a form field's error, whose message is a key set by `withMessage`. */
export function getFieldErrorMessage(error: FieldError | undefined): string | undefined {
  if (error?.message === undefined) return undefined;
  return i18n.t(error.message, { defaultValue: i18n.t("errors:invalid_input") });
}
