import { ApiError } from "@stillin/api-client";
import type { FieldError } from "react-hook-form";

import { i18n } from "./i18n";
import type { Namespace, TranslationKey } from "./i18n";

/**
 * Returns the user text for `error`: `errors.CODE` in `namespace`, then `CODE` in the `errors`
 * namespace, then a generic message.
 */
export function getErrorMessage(error: unknown, namespace?: Namespace): string {
  const defaultValue = i18n.t("errors:unexpected");
  if (!(error instanceof ApiError)) return defaultValue;
  const featureKeys = namespace ? [`${namespace}:errors.${error.code}`] : [];
  return i18n.t([...featureKeys, `errors:${error.code}`], { defaultValue });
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
