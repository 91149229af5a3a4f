import { zodResolver } from "@hookform/resolvers/zod";
import type { Game } from "@stillin/api-client/games";
import { useApplyRuling, useRulingPreview } from "@stillin/api-client/rulings";
import type { Ruling } from "@stillin/api-client/rulings";
import { Banner, Skeleton, SkeletonGroup, useToast } from "@stillin/ui";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDialog } from "@/components/common/form-dialog";
import { FormTextField } from "@/components/common/form-text-field";
import { getCodeMessage, getErrorMessage } from "@/lib/error-messages";
import { listConsequences } from "@/lib/organiser/consequences";
import { optionalReasonSchema, reasonSchema } from "@/lib/organiser/schemas";

const DESTRUCTIVE_KINDS = new Set(["eliminated", "removed", "voidRound", "cancellation"]);

interface RulingProps {
  game: Game;
  ruling: Ruling;
  /** The name of the member whom the ruling is about. */
  memberName?: string;
}

interface RulingPreviewProps extends RulingProps {
  query: ReturnType<typeof useRulingPreview>;
}

function RulingPreview({ game, ruling, memberName = "", query }: RulingPreviewProps) {
  const { t } = useTranslation(["organiser", "common"]);
  const preview = query.data;
  if (!preview && query.isError) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(query.error, "organiser")}
        action={{ label: t("common:actions.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  if (!preview) {
    return (
      <SkeletonGroup label={t("ruling.checking")}>
        <Skeleton height={44} radius={14} />
      </SkeletonGroup>
    );
  }
  if (preview.refusal !== null) {
    return <Banner tone="danger" message={getCodeMessage(preview.refusal, "organiser")} />;
  }
  const context = { name: memberName, hasExtraLives: game.extraLives > 0 };
  const affectsGame = preview.state !== game.state || Boolean(preview.winners?.length);
  return (
    <Banner
      tone={affectsGame ? "warning" : "info"}
      message={listConsequences(ruling, preview, context).join(" ")}
    />
  );
}

interface RulingDialogProps extends RulingProps {
  onClose: () => void;
  /** Called instead of `onClose` once the server has applied the ruling. */
  onApplied?: () => void;
}

/** Shows the server's preview of a ruling, asks for the reason and applies it. Open on mount. */
export function RulingDialog({ onClose, onApplied = onClose, ...props }: RulingDialogProps) {
  const { game, ruling, memberName } = props;
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const previewQuery = useRulingPreview(game.id, ruling);
  const applyRuling = useApplyRuling(game.id, ruling);
  const isReasonOptional = ruling.type === "correction";
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(isReasonOptional ? optionalReasonSchema : reasonSchema),
    defaultValues: { reason: "" },
  });

  const kind = ruling.type === "status" ? ruling.status : ruling.type;
  const values = { name: memberName, gameweek: "gameweek" in ruling ? ruling.gameweek : null };
  const preview = previewQuery.data;
  const isBlocked = preview !== undefined && (preview.refusal !== null || !preview.hasChanged);
  const { error } = applyRuling;

  const submit = handleSubmit(({ reason }) =>
    applyRuling.mutate(reason, {
      onSuccess: () => {
        showToast(t(`ruling.${kind}.done`, values));
        onApplied();
      },
    }),
  );

  return (
    <FormDialog
      isOpen
      isDirty={formState.isDirty && !isBlocked}
      variant={DESTRUCTIVE_KINDS.has(kind) ? "destructive" : "default"}
      title={t(`ruling.${kind}.title`, values)}
      message={t(`ruling.${kind}.message`, values)}
      confirmLabel={t(`ruling.${kind}.confirm`)}
      cancelLabel={t("ruling.dismiss")}
      confirmDisabled={preview === undefined || isBlocked}
      loading={applyRuling.isPending}
      error={error && !isBlocked ? getErrorMessage(error, "organiser") : undefined}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <RulingPreview {...props} query={previewQuery} />
      {!isBlocked && (
        <FormTextField
          control={control}
          name="reason"
          label={t(isReasonOptional ? "ruling.optionalReason" : "ruling.reason")}
          hint={t("ruling.reasonHint")}
          returnKeyType="done"
        />
      )}
    </FormDialog>
  );
}
