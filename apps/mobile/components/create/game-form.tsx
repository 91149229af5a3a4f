import { zodResolver } from "@hookform/resolvers/zod";
import { queryClient, queryKeys } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import type { Gameweek } from "@stillin/api-client/season";
import { Banner, Button, Screen, SwitchRow, Text } from "@stillin/ui";
import { useEffect, useEffectEvent, useState } from "react";
import type { ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/common/back-header";
import { DiscardGuard } from "@/components/common/discard-guard";
import { FormTextField } from "@/components/common/form-text-field";
import { getErrorMessage, getFieldErrorMessage } from "@/lib/error-messages";
import type { Schedule } from "@/lib/game-form/schedule";
import { gameFormSchema, getChangedValues, listServerFieldErrors } from "@/lib/game-form/values";
import type { GameFormValues } from "@/lib/game-form/values";
import type { Namespace } from "@/lib/i18n";

import { RuleFields } from "./rule-fields";
import { ScheduleFields } from "./schedule-fields";

export interface GameFormOptions {
  title: string;
  submitLabel: string;
  /** The namespace of the messages for errors that belong to no field. */
  errorNamespace?: Namespace;
  /** Replaces every field but the name and the schedule, for a game whose rules are given. */
  fixedRules?: ReactNode;
  onSubmit: (values: GameFormValues, changedValues: Partial<GameFormValues>) => Promise<Game>;
  /** Called once the screen can be left without a question. */
  onSaved: (game: Game) => void;
}

interface GameFormProps extends GameFormOptions {
  defaultValues: GameFormValues;
  upcoming: Gameweek[];
  banner: ReactNode;
}

export function GameForm({
  title,
  submitLabel,
  errorNamespace = "create",
  fixedRules,
  defaultValues,
  upcoming,
  banner,
  onSubmit,
  onSaved,
}: GameFormProps) {
  const { t } = useTranslation("create");
  const [initialValues] = useState(defaultValues);
  const [savedGame, setSavedGame] = useState<Game | null>(null);
  const { clearErrors, control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: initialValues,
  });
  const { errors, isDirty, isSubmitting } = formState;
  const scheduleError = getFieldErrorMessage(errors.startGameweek ?? errors.joinDeadline);
  const [startGameweek, joinDeadline] = useWatch({
    control,
    name: ["startGameweek", "joinDeadline"],
  });

  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedGame) reportSaved(savedGame);
  }, [savedGame]);

  function showServerError(error: unknown) {
    const fieldErrors = listServerFieldErrors(error);
    if (fieldErrors.length === 0) {
      setError("root", { message: getErrorMessage(error, errorNamespace) });
      return;
    }
    fieldErrors.forEach(({ name, message }) => setError(name, { message }, { shouldFocus: true }));
    // The cause may be a lock that has moved since the gameweeks were fetched.
    void queryClient.invalidateQueries({ queryKey: queryKeys.season });
  }

  const submit = handleSubmit((values) =>
    onSubmit(values, getChangedValues(initialValues, values)).then(setSavedGame, showServerError),
  );

  function changeSchedule(schedule: Schedule) {
    setValue("startGameweek", schedule.startGameweek, { shouldDirty: true });
    setValue("joinDeadline", schedule.joinDeadline, { shouldDirty: true });
    clearErrors(["startGameweek", "joinDeadline"]);
  }

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <>
          {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
          {/* The schedule's rows take no focus, so their error can be scrolled out of view. */}
          {scheduleError !== undefined && (
            <Text variant="callout" color="$danger" textAlign="center">
              {t("schedule.check")}
            </Text>
          )}
          <Button
            label={submitLabel}
            loading={isSubmitting || savedGame !== null}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {banner}
      <FormTextField
        control={control}
        name="name"
        label={t("name.label")}
        isLabelHidden
        placeholder={t("name.placeholder")}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ScheduleFields
        upcoming={upcoming}
        schedule={{ startGameweek, joinDeadline }}
        error={scheduleError}
        onChange={changeSchedule}
      >
        {fixedRules === undefined && (
          <Controller
            control={control}
            name="isOrganiserPlaying"
            render={({ field }) => (
              <SwitchRow
                title={t("isPlaying")}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        )}
      </ScheduleFields>
      {fixedRules ?? (
        <>
          <RuleFields control={control} />
          <Text variant="caption" lineHeight={18}>
            {t("footnote")}
          </Text>
        </>
      )}
      <DiscardGuard isActive={isDirty && savedGame === null} />
    </Screen>
  );
}
