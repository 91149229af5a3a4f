import type { Game } from "@stillin/api-client/games";
import type { RoundPick } from "@stillin/api-client/rounds";
import { useState } from "react";

import { PickSheet } from "@/components/pick/pick-sheet";
import type { PickEntry } from "@/lib/organiser/pick-entry";

/** The Pick sheet for a member. Its target is fixed at opening, so a lock cannot redirect it. */
export function usePickEntrySheet(game: Game) {
  const [target, setTarget] = useState<{ entry: PickEntry; pick?: RoundPick } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(entry: PickEntry, pick?: RoundPick) {
    setTarget({ entry, pick });
    setIsOpen(true);
  }

  const sheet = target && (
    <PickSheet
      isOpen={isOpen}
      game={game}
      gameweek={target.entry.gameweek}
      member={target.entry.member}
      currentPick={target.pick}
      onClose={() => setIsOpen(false)}
    />
  );
  return { sheet, openSheet };
}
