import type { PlannerWeek } from "@stillin/api-client/plans";
import { COMPACT_FONT_SCALE, Icon, Shirt, Text, Touchable, YStack } from "@stillin/ui";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { useTeamLookup } from "@/lib/football/teams";

import { GameweekLabel } from "./gameweek-label";

const SLOT_WIDTH = 64;
const SHIRT_SIZE = 40;

const STATE_MARKS = {
  picked: { icon: CircleCheck, color: "success" },
  clash: { icon: TriangleAlert, color: "warning" },
  planned: null,
  empty: null,
} as const;

function getSlotState({ pick, plan, clashes }: PlannerWeek): keyof typeof STATE_MARKS {
  if (pick) return "picked";
  if (!plan) return "empty";
  return clashes.length > 0 ? "clash" : "planned";
}

interface SlotProps {
  seasonId: number;
  disabled: boolean;
  onPress: (gameweek: number) => void;
}

function PlanSlot({ week, seasonId, disabled, onPress }: SlotProps & { week: PlannerWeek }) {
  const { t } = useTranslation("planner");
  const getTeam = useTeamLookup(seasonId);
  const { gameweek } = week;
  const choice = week.pick ?? week.plan;
  const team = choice && getTeam(choice.teamId);
  const state = getSlotState(week);
  const mark = STATE_MARKS[state];

  return (
    <Touchable
      aria-label={t(`strip.${state}`, { gameweek, team: team?.name })}
      disabled={disabled}
      onPress={() => onPress(gameweek)}
      style={styles.slot}
    >
      <GameweekLabel gameweek={gameweek} />
      {team ? (
        <Shirt shirt={team.shirt} size={SHIRT_SIZE} />
      ) : (
        <YStack
          width={SHIRT_SIZE - 4}
          height={SHIRT_SIZE - 4}
          margin={2}
          alignItems="center"
          justifyContent="center"
          borderWidth={1}
          borderStyle="dashed"
          borderColor="$outline"
          borderRadius="$round"
        >
          <Icon icon={Plus} size={16} color="muted" />
        </YStack>
      )}
      <YStack flexDirection="row" alignItems="center" gap={2}>
        {mark && <Icon {...mark} size={12} />}
        <Text
          variant="callout"
          weight="bold"
          fontSize={11.5}
          color={team || !disabled ? "$text" : "$muted"}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {team?.shortName ?? t("add")}
        </Text>
      </YStack>
    </Touchable>
  );
}

/** The member's pick or plan for each unlocked gameweek. */
export function PlanStrip({ weeks, ...slotProps }: SlotProps & { weeks: PlannerWeek[] }) {
  return (
    <FlatList
      horizontal
      data={weeks}
      keyExtractor={({ gameweek }) => String(gameweek)}
      renderItem={({ item }) => <PlanSlot week={item} {...slotProps} />}
      initialNumToRender={7}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 6 },
  slot: { width: SLOT_WIDTH, alignItems: "center", gap: 2, paddingVertical: 2 },
});
