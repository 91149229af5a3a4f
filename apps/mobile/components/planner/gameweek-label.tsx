import { COMPACT_FONT_SCALE, Text } from "@stillin/ui";
import { useTranslation } from "react-i18next";

export function GameweekLabel({ gameweek, width }: { gameweek: number; width?: number }) {
  const { t } = useTranslation("fixtures");
  return (
    <Text
      variant="label"
      letterSpacing={0.2}
      width={width}
      textAlign="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {t("gameweek.shortName", { gameweek })}
    </Text>
  );
}
