import { SectionLabel, SegmentedControl } from "@stillin/ui";
import type { SegmentOption } from "@stillin/ui";
import { useController } from "react-hook-form";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { GameFormValues } from "@/lib/game-form/values";

type RuleName = "drawRule" | "noPickRule" | "postponeRule" | "allOutRule" | "extraLives";

interface RuleFieldProps<Name extends RuleName> {
  control: Control<GameFormValues>;
  name: Name;
  options: SegmentOption<GameFormValues[Name]>[];
}

function RuleField<Name extends RuleName>({ control, name, options }: RuleFieldProps<Name>) {
  const { t } = useTranslation("create");
  const ruleName: RuleName = name;
  const { field } = useController({ control, name: ruleName });
  return (
    <SegmentedControl<GameFormValues[RuleName]>
      variant="radio"
      label={t(`rules.${ruleName}`)}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function RuleFields({ control }: { control: Control<GameFormValues> }) {
  const { t } = useTranslation("create");
  const eliminate = { value: "eliminate", label: t("options.eliminate") } as const;
  return (
    <>
      <SectionLabel>{t("rules.title")}</SectionLabel>
      <RuleField
        control={control}
        name="drawRule"
        options={[eliminate, { value: "survive", label: t("options.youSurvive") }]}
      />
      <RuleField
        control={control}
        name="noPickRule"
        options={[eliminate, { value: "autoAssignFirstAvailable", label: t("options.autoAssign") }]}
      />
      <RuleField
        control={control}
        name="postponeRule"
        options={[
          { value: "survive", label: t("options.survive") },
          eliminate,
          { value: "repick", label: t("options.repick") },
        ]}
      />
      <RuleField
        control={control}
        name="allOutRule"
        options={[
          { value: "sharedWin", label: t("options.sharedWin") },
          { value: "reinstateAll", label: t("options.reinstateAll") },
        ]}
      />
      <RuleField
        control={control}
        name="extraLives"
        options={[
          { value: 0, label: t("options.noLives") },
          ...[1, 2].map((count) => ({ value: count, label: t("options.lives", { count }) })),
        ]}
      />
    </>
  );
}
