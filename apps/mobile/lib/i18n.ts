import { createInstance } from "i18next";
import type { ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export type Namespace = keyof typeof en;

/** A key with its namespace, such as `auth:validation.email`. */
export type TranslationKey = { [N in Namespace]: `${N}:${ParseKeys<N>}` }[Namespace];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});
