import { Badge, XStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";

/** A header action that marks the sample season. */
export function SampleBadge() {
  const { t } = useTranslation("fixtures");
  return (
    <XStack paddingRight={11}>
      <Badge label={t("sample")} />
    </XStack>
  );
}
