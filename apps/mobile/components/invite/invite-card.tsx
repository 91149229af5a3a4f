import type { Game } from "@stillin/api-client/games";
import { Button, HeroCard, JoinCode, QrCode, Text, useToast, YStack } from "@stillin/ui";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/lib/adapters/context";
import { buildInviteMessage, buildInviteUrl } from "@/lib/invite-link";
import { useShare } from "@/lib/share";
import { formatDateTime } from "@/lib/time/format";

export function InviteCard({ game, code }: { game: Game; code: string }) {
  const { t } = useTranslation("invite");
  const { clipboard } = useAdapters();
  const { showToast } = useToast();
  const { startSharing } = useShare((sharing) => sharing.shareText(buildInviteMessage(game, code)));

  function copyCode() {
    clipboard.copyText(code).then(
      () => showToast(t("copied")),
      () => showToast(t("copyFailed"), "danger"),
    );
  }

  return (
    <>
      <HeroCard>
        <YStack gap="$1">
          <Text role="heading" variant="headline" textAlign="center">
            {game.name}
          </Text>
          <Text variant="caption" fontSize={13} textAlign="center">
            {t("deadline", { deadline: formatDateTime(game.joinDeadline) })}
          </Text>
        </YStack>
        <QrCode value={buildInviteUrl(code)} label={t("qrCode")} />
        <JoinCode
          code={code}
          label={t("code", { characters: Array.from(code).join(" ") })}
          testID="join-code"
        />
      </HeroCard>
      <Button icon={Share} label={t("share")} onPress={startSharing} />
      <Button variant="secondary" icon={Copy} label={t("copy")} onPress={copyCode} />
    </>
  );
}
