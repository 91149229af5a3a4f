import { Header } from "@stillin/ui";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "@/lib/navigation";

/** The header of a pushed screen. */
export function BackHeader(props: Omit<ComponentProps<typeof Header>, "back">) {
  const { t } = useTranslation();
  return <Header {...props} back={{ label: t("actions.back"), onPress: goBack }} />;
}
