import type { Game } from "@stillin/api-client/games";
import { IconCircle, ListGroup, ListRow } from "@stillin/ui";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Equal from "lucide-react-native/icons/equal";
import Heart from "lucide-react-native/icons/heart";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";

interface RuleListProps {
  game: Pick<Game, "drawRule" | "noPickRule" | "postponeRule" | "allOutRule" | "extraLives">;
}

/** The rules that the organiser chose, in plain sentences. */
export function RuleList({ game }: RuleListProps) {
  const { t } = useTranslation(["rules", "create"]);
  const count = game.extraLives;
  const rules = [
    { name: "drawRule", icon: Equal, text: t(`drawRule.${game.drawRule}`) },
    { name: "noPickRule", icon: AlarmClockOff, text: t(`noPickRule.${game.noPickRule}`) },
    { name: "postponeRule", icon: CalendarX, text: t(`postponeRule.${game.postponeRule}`) },
    { name: "allOutRule", icon: UsersRound, text: t(`allOutRule.${game.allOutRule}`) },
    { name: "extraLives", icon: Heart, text: count > 0 ? t("lives", { count }) : t("noLives") },
  ] as const;
  return (
    <ListGroup>
      {rules.map(({ name, icon, text }) => (
        <ListRow
          key={name}
          leading={<IconCircle icon={icon} tone="success" />}
          title={t(`create:rules.${name}`)}
          subtitle={text}
        />
      ))}
    </ListGroup>
  );
}
