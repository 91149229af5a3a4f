import type { Invite } from "@stillin/api-client/invites";
import {
  Icon,
  Badge,
  HeroCard,
  HeroHeader,
  HeroPanel,
  SectionLabel,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";

import { HowToPlay } from "@/components/rules/how-to-play";
import { RuleList } from "@/components/rules/rule-list";
import { useHasPassed } from "@/lib/time/clock";
import { formatDateTime } from "@/lib/time/format";

export function InvitePreview({ invite }: { invite: Invite }) {
  const { t } = useTranslation(["join", "rules"]);
  const hasDeadlinePassed = useHasPassed(invite.joinDeadline);
  const deadline = formatDateTime(invite.joinDeadline);
  return (
    <>
      <HeroCard>
        <HeroHeader
          title={t(invite.refusal === null ? "preview.invited" : "preview.kind")}
          trailing={<Badge label={t("preview.players", { count: invite.playerCount })} />}
        />
        <Text role="heading" variant="title">
          {invite.name}
        </Text>
        <XStack gap="$2" alignItems="center">
          <Icon icon={Shield} size={18} color="muted" />
          <Text flexShrink={1}>{t("preview.organiser", { organiser: invite.organiserName })}</Text>
        </XStack>
        {invite.state !== "cancelled" && (
          <HeroPanel>
            <YStack flex={1} gap={2}>
              <Text variant="strong">
                {t("preview.gameweek", { gameweek: invite.startGameweek })}
              </Text>
              <Text variant="caption">
                {t(hasDeadlinePassed ? "preview.closed" : "preview.closes", { deadline })}
              </Text>
            </YStack>
          </HeroPanel>
        )}
      </HeroCard>
      <SectionLabel>{t("rules:chosen")}</SectionLabel>
      <RuleList game={invite} />
      <HowToPlay />
    </>
  );
}
