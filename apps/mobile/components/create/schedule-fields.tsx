import { getServerNow } from "@stillin/api-client";
import type { Gameweek } from "@stillin/api-client/season";
import { Banner, FieldMessage, ListGroup, ListRow } from "@stillin/ui";
import { useState } from "react";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAdapters } from "@/lib/adapters/context";
import { findStartGameweek, getDefaultDeadline } from "@/lib/game-form/schedule";
import type { Schedule } from "@/lib/game-form/schedule";
import { formatDate, formatDateTime } from "@/lib/time/format";

import { GameweekSheet } from "./gameweek-sheet";

interface ScheduleFieldsProps {
  upcoming: Gameweek[];
  schedule: Schedule;
  error?: string;
  onChange: (schedule: Schedule) => void;
}

/** The first gameweek and the join deadline. `children` are further rows of the same group. */
export function ScheduleFields({
  upcoming,
  schedule,
  error,
  onChange,
  children,
}: PropsWithChildren<ScheduleFieldsProps>) {
  const { t } = useTranslation("create");
  const { DateTimePicker } = useAdapters();
  const [openPicker, setOpenPicker] = useState<"gameweek" | "deadline" | null>(null);
  const { startGameweek, joinDeadline } = schedule;
  const now = getServerNow();
  const selected = upcoming.find(({ number }) => number === startGameweek);
  // The native pickers throw if their maximum precedes their minimum, as after the last lock.
  const latestTime = Math.max(now, ...upcoming.map(({ lockAt }) => Date.parse(lockAt)));
  const matching = Date.parse(joinDeadline) > now && findStartGameweek(upcoming, joinDeadline);
  const offeredNumber = matching && matching.number !== startGameweek ? matching.number : null;

  function showPicker(picker: typeof openPicker) {
    Keyboard.dismiss();
    setOpenPicker(picker);
  }

  function selectGameweek(gameweek: Gameweek) {
    setOpenPicker(null);
    onChange({
      startGameweek: gameweek.number,
      joinDeadline:
        gameweek === matching ? joinDeadline : getDefaultDeadline(upcoming, gameweek, now),
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          variant="setting"
          title={t("schedule.gameweek")}
          value={[startGameweek, selected && formatDate(selected.lockAt)]
            .filter(Boolean)
            .join(" · ")}
          hasChevron
          onPress={() => showPicker("gameweek")}
        />
        <ListRow
          variant="setting"
          title={t("schedule.deadline")}
          value={formatDateTime(joinDeadline)}
          hasChevron
          onPress={() => showPicker("deadline")}
        />
        {children}
      </ListGroup>
      <FieldMessage error={error} />
      {offeredNumber !== null && (
        <Banner
          message={t("schedule.offer", { number: offeredNumber })}
          action={{
            label: t("schedule.acceptOffer", { number: offeredNumber }),
            onPress: () => onChange({ startGameweek: offeredNumber, joinDeadline }),
          }}
        />
      )}
      <GameweekSheet
        isOpen={openPicker === "gameweek"}
        gameweeks={upcoming}
        selectedNumber={startGameweek}
        onSelect={selectGameweek}
        onClose={() => setOpenPicker(null)}
      />
      <DateTimePicker
        isOpen={openPicker === "deadline"}
        title={t("schedule.deadline")}
        value={new Date(joinDeadline)}
        minimumDate={new Date(now)}
        maximumDate={new Date(latestTime)}
        onConfirm={(date) => {
          setOpenPicker(null);
          onChange({ startGameweek, joinDeadline: date.toISOString() });
        }}
        onCancel={() => setOpenPicker(null)}
      />
    </>
  );
}
