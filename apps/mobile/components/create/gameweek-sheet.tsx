import type { Gameweek } from "@stillin/api-client/season";
import { ListGroup, ListRow, RadioMark, Sheet } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "@/lib/time/format";

interface GameweekSheetProps {
  isOpen: boolean;
  gameweeks: Gameweek[];
  selectedNumber: number;
  onSelect: (gameweek: Gameweek) => void;
  onClose: () => void;
}

export function GameweekSheet({
  gameweeks,
  selectedNumber,
  onSelect,
  ...props
}: GameweekSheetProps) {
  const { t } = useTranslation(["create", "common"]);
  return (
    <Sheet
      {...props}
      title={t("schedule.gameweek")}
      subtitle={t("schedule.sheetSubtitle")}
      closeLabel={t("common:actions.close")}
    >
      <ListGroup role="radiogroup" aria-label={t("schedule.gameweek")}>
        {gameweeks.map((gameweek) => (
          <ListRow
            key={gameweek.number}
            role="radio"
            isSelected={gameweek.number === selectedNumber}
            title={t("schedule.option", { number: gameweek.number })}
            subtitle={t("schedule.lock", { time: formatDateTime(gameweek.lockAt) })}
            trailing={<RadioMark isSelected={gameweek.number === selectedNumber} />}
            onPress={() => onSelect(gameweek)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
