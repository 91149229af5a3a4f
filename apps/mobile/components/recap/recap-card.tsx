import type { Recap, RecapEntry } from "@stillin/api-client/recaps";
import {
  AliveDots,
  HeroCard,
  HeroPanel,
  HeroStatus,
  Mark,
  Shirt,
  SplitRow,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";

import type { TeamLookup } from "@/lib/football/teams";
import { formatNameList } from "@/lib/name-list";
import {
  describeNextLock,
  getRecapHeadline,
  getSurvivors,
  groupByCause,
} from "@/lib/recap/recap-text";

/** These keep the image of a 100-member game legible. The text version lists every name. */
const MAX_CAUSE_NAME_COUNT = 8;
const MAX_SURVIVOR_NAME_COUNT = 24;

interface CauseListProps {
  title: string;
  entries: RecapEntry[];
  getTeam: TeamLookup;
}

function CauseList({ title, entries, getTeam }: CauseListProps) {
  if (entries.length === 0) return null;
  return (
    <HeroPanel flexDirection="column" alignItems="stretch">
      <Text variant="label">{title}</Text>
      {groupByCause(entries, getTeam).map(({ cause, teamId, members }) => (
        <XStack key={cause} gap="$3" alignItems="center">
          <Shirt shirt={teamId === null ? null : getTeam(teamId).shirt} size={32} />
          <YStack flex={1}>
            <Text variant="strong">{formatNameList(members, MAX_CAUSE_NAME_COUNT)}</Text>
            <Text variant="caption">{cause}</Text>
          </YStack>
        </XStack>
      ))}
    </HeroPanel>
  );
}

export function RecapCard({ recap, getTeam }: { recap: Recap; getTeam: TeamLookup }) {
  const { t } = useTranslation(["recap", "common"]);
  const { gameName, gameweek, roundNumber, popularPick } = recap;
  const survivors = getSurvivors(recap);
  const nextLock = describeNextLock(recap);
  return (
    <HeroCard>
      <YStack gap={2}>
        <Text variant="label">{t("round", { gameweek, roundNumber })}</Text>
        <Text variant="heading">{gameName}</Text>
      </YStack>
      <Text role="heading" variant="title" color="$accent">
        {getRecapHeadline(recap)}
      </Text>
      <AliveDots aliveCount={survivors.members.length} totalCount={recap.playerCount} />
      <CauseList title={t("membersOut")} entries={recap.membersOut} getTeam={getTeam} />
      <CauseList title={t("livesLost")} entries={recap.livesLost} getTeam={getTeam} />
      {popularPick && (
        <HeroPanel>
          <Shirt shirt={getTeam(popularPick.teamId).shirt} size={32} />
          <YStack flex={1} gap={2}>
            <Text variant="label">{t("popularPick")}</Text>
            <SplitRow>
              <Text variant="strong">{getTeam(popularPick.teamId).name}</Text>
              <Text variant="caption">{t("pickCount", { count: popularPick.pickCount })}</Text>
            </SplitRow>
          </YStack>
        </HeroPanel>
      )}
      <YStack gap="$1">
        <Text variant="label">{survivors.title}</Text>
        <Text>{formatNameList(survivors.members, MAX_SURVIVOR_NAME_COUNT)}</Text>
      </YStack>
      {nextLock !== null && <HeroStatus icon={Clock} label={nextLock} />}
      <XStack gap="$2" alignItems="center" justifyContent="flex-end">
        <Mark size={22} />
        <Text variant="callout" weight="extrabold">
          {t("common:appName")}
        </Text>
      </XStack>
    </HeroCard>
  );
}
