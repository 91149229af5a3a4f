import { useCreateClaimLink, useRevokeClaimLink } from "@stillin/api-client/claims";
import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import { useHandOverGame } from "@stillin/api-client/organiser";
import { ListGroup, useToast } from "@stillin/ui";
import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Shield from "lucide-react-native/icons/shield";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { ActionRow } from "@/components/organiser/action-row";
import { ConfirmedActionRow } from "@/components/organiser/confirmed-action-row";
import { useShare } from "@/lib/share";
import { formatDate } from "@/lib/time/format";

interface MemberActionProps {
  game: Game;
  member: Member;
}

function ClaimLinkActions({ game, member: { id, displayName: name } }: MemberActionProps) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const createLink = useCreateClaimLink(game.id, id);
  const revokeLink = useRevokeClaimLink(game.id, id);
  const { startSharing } = useShare(async (sharing) => {
    const { url, expiresAt } = await createLink.mutateAsync();
    const date = formatDate(expiresAt);
    await sharing.shareText(t("claimLink.message", { name, gameName: game.name, date, url }));
  });
  return (
    <ListGroup>
      <ActionRow
        icon={Link}
        title={t("claimLink.action")}
        subtitle={t("claimLink.hint", { name })}
        disabled={createLink.isPending}
        onPress={startSharing}
      />
      <ConfirmedActionRow
        icon={Unlink}
        tone="neutral"
        title={t("claimLink.revoke")}
        subtitle={t("claimLink.revokeHint")}
        dialog={{
          title: t("claimLink.revokeTitle"),
          message: t("claimLink.revokeMessage", { name }),
          confirmLabel: t("claimLink.revokeConfirm"),
        }}
        onConfirm={() => revokeLink.mutateAsync()}
        onDone={() => showToast(t("claimLink.revoked"))}
      />
    </ListGroup>
  );
}

function HandoverAction({ game, member: { id, displayName: name } }: MemberActionProps) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const handOverGame = useHandOverGame(game.id);
  return (
    <ListGroup>
      <ConfirmedActionRow
        icon={Shield}
        title={t("handover.action")}
        subtitle={t("handover.hint", { name })}
        dialog={{
          title: t("handover.title", { name }),
          message: t("handover.message", { name }),
          confirmLabel: t("handover.confirm"),
        }}
        onConfirm={() => handOverGame.mutateAsync(id)}
        onDone={() => {
          showToast(t("handover.done", { name }));
          router.dismissTo(`/games/${game.id}`);
        }}
      />
    </ListGroup>
  );
}

export function MemberActions({
  canHandOver,
  ...props
}: MemberActionProps & { canHandOver: boolean }) {
  const { isGuest, status } = props.member;
  if (isGuest && status !== "removed") return <ClaimLinkActions {...props} />;
  return canHandOver && <HandoverAction {...props} />;
}
