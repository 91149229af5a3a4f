import { IconCircle, ListGroup, ListRow, SectionLabel, Text } from "@stillin/ui";
import Lock from "lucide-react-native/icons/lock";
import Repeat from "lucide-react-native/icons/repeat";
import Shirt from "lucide-react-native/icons/shirt";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";

const STEPS = [
  { name: "pick", icon: Shirt },
  { name: "cycle", icon: Repeat },
  { name: "lock", icon: Lock },
  { name: "win", icon: Trophy },
] as const;

/** The rules that every game shares. */
export function HowToPlay() {
  const { t } = useTranslation("rules");
  return (
    <>
      <SectionLabel>{t("basics.title")}</SectionLabel>
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} tone="info" />}
            title={t(`basics.${name}.title`)}
            subtitle={t(`basics.${name}.body`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" lineHeight={18}>
        {t("footnote")}
      </Text>
    </>
  );
}
