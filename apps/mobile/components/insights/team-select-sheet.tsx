import type { Team } from "@stillin/api-client/season";
import { ListGroup, ListRow, RadioMark, Sheet, Shirt } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { compareTeamNames } from "@/lib/football/teams";

interface TeamSelectSheetProps {
  teams: Team[];
  /** Null closes the sheet. */
  selectedTeamId: number | null;
  onSelect: (teamId: number) => void;
  onClose: () => void;
}

export function TeamSelectSheet({
  teams,
  selectedTeamId,
  onSelect,
  onClose,
}: TeamSelectSheetProps) {
  const { t } = useTranslation(["insights", "common"]);
  const sortedTeams = [...teams].sort(compareTeamNames);
  return (
    <Sheet
      isOpen={selectedTeamId !== null}
      onClose={onClose}
      title={t("compare.chooseTeam")}
      closeLabel={t("common:actions.close")}
    >
      <ListGroup role="radiogroup" aria-label={t("compare.chooseTeam")}>
        {sortedTeams.map(({ id, name, shirt }) => (
          <ListRow
            key={id}
            role="radio"
            title={name}
            isSelected={id === selectedTeamId}
            leading={<Shirt shirt={shirt} size={28} />}
            trailing={<RadioMark isSelected={id === selectedTeamId} />}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
