import { useIsConnected } from "@stillin/api-client";
import { Button, Text } from "@stillin/ui";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { PickWindow } from "@/lib/game/pick-window";

type PickButtonProps = Omit<ComponentProps<typeof Button>, "label"> & {
  pickWindow: PickWindow;
};

function getAction({ isRepick, needsPick, pick }: PickWindow) {
  if (!needsPick) return "change";
  return isRepick || pick ? "repick" : "make";
}

/** Opens the Pick sheet. Disabled without a connection, which `OfflineHint` explains. */
export function PickButton({ pickWindow, ...buttonProps }: PickButtonProps) {
  const { t } = useTranslation("pick");
  const isConnected = useIsConnected();
  return (
    <Button
      variant={pickWindow.needsPick ? "primary" : "secondary"}
      {...buttonProps}
      label={t(`actions.${getAction(pickWindow)}`)}
      disabled={!isConnected}
    />
  );
}

export function OfflineHint() {
  const { t } = useTranslation();
  if (useIsConnected()) return null;
  return (
    <Text variant="callout" textAlign="center">
      {t("connectToPick")}
    </Text>
  );
}
