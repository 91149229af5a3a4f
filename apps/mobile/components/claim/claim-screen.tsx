import { hasErrorCode } from "@stillin/api-client";
import { useAcceptClaim, useClaim } from "@stillin/api-client/claims";
import type { Claim } from "@stillin/api-client/claims";
import {
  Banner,
  Button,
  EmptyState,
  HeroCard,
  HeroHeader,
  HeroPanel,
  IconCircle,
  ListGroup,
  ListRow,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  useToast,
} from "@stillin/ui";
import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Shirt from "lucide-react-native/icons/shirt";
import Unlink from "lucide-react-native/icons/unlink";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { QueryState } from "@/components/common/query-state";
import { getErrorMessage } from "@/lib/error-messages";

const BENEFITS = [
  { key: "history", icon: CalendarCheck },
  { key: "picks", icon: Shirt },
] as const;

function ExitButton({ gameId }: { gameId: string | null }) {
  const { t } = useTranslation("organiser");
  return (
    <Button
      variant="secondary"
      label={t(gameId ? "claim.openGame" : "claim.home")}
      onPress={() => router.dismissTo(gameId ? `/games/${gameId}` : "/")}
    />
  );
}

function ClaimPreview({
  claim: { gameName, guestName, organiserName, refusal },
}: {
  claim: Claim;
}) {
  const { t } = useTranslation("organiser");
  return (
    <>
      <HeroCard>
        <HeroHeader title={t(refusal ? "claim.usedLabel" : "claim.label")} />
        <Text role="heading" variant="title">
          {gameName}
        </Text>
        {guestName !== null && (
          <HeroPanel>
            <IconCircle icon={UserRound} />
            <Text flex={1}>{t("claim.entry", { organiserName, guestName })}</Text>
          </HeroPanel>
        )}
      </HeroCard>
      {refusal ? (
        <Banner tone="warning" message={t(`errors.${refusal}`)} />
      ) : (
        <ListGroup>
          {BENEFITS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconCircle icon={icon} tone="success" />}
              title={t(`claim.${key}.title`)}
              subtitle={t(`claim.${key}.body`)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function ConfirmClaim({ token }: { token: string }) {
  const { t } = useTranslation(["organiser", "common"]);
  const { showToast } = useToast();
  const { mutate, error, isPending, isSuccess } = useAcceptClaim(token);
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error, "organiser")} />}
      <Button
        label={t("common:actions.confirm")}
        loading={isPending || isSuccess}
        onPress={() =>
          mutate(undefined, {
            onSuccess: ({ id, name }) => {
              showToast(t("claim.done", { name }));
              router.replace(`/games/${id}`);
            },
          })
        }
      />
    </>
  );
}

/** Lets the signed-in user take over a guest's entry. */
export function ClaimScreen({ token }: { token: string }) {
  const { t } = useTranslation("organiser");
  const query = useClaim(token);
  const claim = query.data;
  const header = <BackHeader title={t("claim.title")} />;

  if (hasErrorCode(query.error, "unknown_claim")) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t("claim.unknown")}
          message={t("errors.unknown_claim")}
        >
          <ExitButton gameId={null} />
        </EmptyState>
      </Screen>
    );
  }
  const footer =
    claim &&
    (claim.refusal ? <ExitButton gameId={claim.gameId} /> : <ConfirmClaim token={token} />);
  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryState
        query={query}
        namespace="organiser"
        skeleton={
          <>
            <Skeleton height={170} radius={22} />
            <SkeletonRows count={BENEFITS.length} />
          </>
        }
      >
        {(loadedClaim) => <ClaimPreview claim={loadedClaim} />}
      </QueryState>
    </Screen>
  );
}
