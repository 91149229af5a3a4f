import type { Game } from "@stillin/api-client/games";
import { useState } from "react";

import { PickSheet } from "@/components/pick/pick-sheet";
import type { PickEntry } from "@/lib/organiser/pick-entry";

/** The Pick sheet for a member. Its target is fixed at opening, so a lock cannot redirect it. */
export function usePickEntrySheet(game: Game) {
  const [target, setTarget] = useState<PickEntry | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(entry: PickEntry) {
    setTarget(entry);
    setIsOpen(true);
  }

  const sheet = target && (
    <PickSheet
      isOpen={isOpen}
      game={game}
      gameweek={target.gameweek}
      member={target.member}
      currentPick={target.enteredPick}
      onClose={() => setIsOpen(false)}
    />
  );
  return { sheet, openSheet };
}
