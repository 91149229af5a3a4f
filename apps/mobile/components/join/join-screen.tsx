import { hasErrorCode } from "@stillin/api-client";
import { useAcceptInvite, useInvite } from "@stillin/api-client/invites";
import type { Invite } from "@stillin/api-client/invites";
import { Banner, Button, EmptyState, Screen, Skeleton, SkeletonRows, useToast } from "@stillin/ui";
import { router } from "expo-router";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { useAdapters } from "@/lib/adapters/context";
import { getErrorMessage } from "@/lib/error-messages";

import { InvitePreview } from "./invite-preview";

function AnotherCodeButton() {
  const { t } = useTranslation("join");
  return (
    <Button variant="secondary" label={t("anotherCode")} onPress={() => router.replace("/join")} />
  );
}

function JoinActions({ code, invite }: { code: string; invite: Invite }) {
  const { t } = useTranslation(["join", "common"]);
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const acceptInvite = useAcceptInvite(code);

  function confirmJoin() {
    acceptInvite.mutate(undefined, {
      onSuccess: ({ id, name }) => {
        haptics.playSuccess();
        showToast(t("joined", { name }));
        router.replace(`/games/${id}`);
      },
    });
  }

  if (invite.refusal === "already_member") {
    return (
      <>
        <Banner tone="success" message={t("errors.already_member")} />
        <Button label={t("openGame")} onPress={() => router.replace(`/games/${invite.gameId}`)} />
      </>
    );
  }
  if (invite.refusal !== null) {
    return (
      <>
        <Banner tone="danger" message={t(`errors.${invite.refusal}`)} />
        <AnotherCodeButton />
      </>
    );
  }
  return (
    <>
      {acceptInvite.isError && (
        <Banner tone="danger" message={getErrorMessage(acceptInvite.error, "join")} />
      )}
      <Button
        label={t("common:actions.confirm")}
        loading={acceptInvite.isPending || acceptInvite.isSuccess}
        onPress={confirmJoin}
      />
    </>
  );
}

export function JoinScreen({ code }: { code: string }) {
  const { t } = useTranslation("join");
  const query = useInvite(code);
  const header = <BackHeader title={t("title")} />;

  if (hasErrorCode(query.error, "unknown_code")) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={TicketX}
          tone="warning"
          title={t("unknown.title")}
          message={t("unknown.body")}
        >
          <AnotherCodeButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={query.data && <JoinActions code={code} invite={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        namespace="join"
        skeleton={
          <>
            <Skeleton height={190} radius={22} />
            <SkeletonRows count={5} />
          </>
        }
      >
        {(invite) => <InvitePreview invite={invite} />}
      </QueryState>
    </Screen>
  );
}
