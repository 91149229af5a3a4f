import type { Game } from "@stillin/api-client/games";
import { Avatar, Button, ListGroup, ListRow } from "@stillin/ui";
import { useTranslation } from "react-i18next";

import type { PickEntry } from "@/lib/organiser/pick-entry";

import { usePickEntrySheet } from "./use-pick-entry-sheet";

/** A shortcut to the Pick sheet for each guest who is missing a pick or a repick. */
export function GuestPicks({ game, entries }: { game: Game; entries: PickEntry[] }) {
  const { t } = useTranslation("organiser");
  const { sheet, openSheet } = usePickEntrySheet(game);

  function renderEntry(entry: PickEntry) {
    const { member, gameweek, isRepick } = entry;
    const action = t(isRepick ? "pickEntry.repick" : "pickEntry.pick");
    return (
      <ListRow
        key={`${member.id}/${gameweek}`}
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={t(isRepick ? "pickEntry.postponed" : "pickEntry.missing", { gameweek })}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={action}
            aria-label={t("pickEntry.forMember", { action, name: member.displayName })}
            onPress={() => openSheet(entry)}
          />
        }
      />
    );
  }

  return (
    <>
      {entries.length > 0 && <ListGroup>{entries.map(renderEntry)}</ListGroup>}
      {sheet}
    </>
  );
}
