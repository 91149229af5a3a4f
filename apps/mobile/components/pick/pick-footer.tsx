import { useIsConnected } from "@stillin/api-client";
import { Banner, Button, Text } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/lib/error-messages";
import { useHasPassed } from "@/lib/time/clock";

interface PickFooterProps {
  teamName: string | undefined;
  closesAt: string | undefined;
  error: Error | null;
  isSaving: boolean;
  hasWinChances: boolean;
  onConfirm: () => void;
}

export function PickFooter({
  teamName,
  closesAt,
  error,
  isSaving,
  hasWinChances,
  onConfirm,
}: PickFooterProps) {
  const { t } = useTranslation(["pick", "common"]);
  const isConnected = useIsConnected();
  const isClosed = useHasPassed(closesAt) && !isSaving;
  const closedMessage = isClosed ? t("errors.pick_locked") : null;
  const refusal = error ? getErrorMessage(error, "pick") : closedMessage;

  return (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      <Button
        label={teamName ? t("confirmTeam", { team: teamName }) : t("common:actions.confirm")}
        disabled={!teamName || !isConnected || isClosed}
        loading={isSaving}
        onPress={onConfirm}
      />
      {(!isConnected || hasWinChances) && (
        <Text variant="caption" textAlign="center">
          {isConnected ? t("planningAid") : t("common:connectToPick")}
        </Text>
      )}
    </>
  );
}
