import { FormStrip } from "@stillin/ui";
import { useTranslation } from "react-i18next";

function parseOutcome(letter: string): "win" | "draw" | "loss" {
  if (letter === "W") return "win";
  return letter === "D" ? "draw" : "loss";
}

type TeamFormProps = {
  /** Up to five of W, D and L, oldest first. An empty string renders nothing. */
  form: string;
};

export function TeamForm({ form }: TeamFormProps) {
  const { t } = useTranslation("insights");
  const outcomes = form.split("").map(parseOutcome);
  if (outcomes.length === 0) return null;

  return (
    <FormStrip
      results={outcomes.map((outcome) => ({ outcome, letter: t(`form.letter.${outcome}`) }))}
      label={t("form.label", {
        results: outcomes.map((outcome) => t(`form.word.${outcome}`)).join(", "),
      })}
    />
  );
}
