import type { Game } from "@stillin/api-client/games";
import { useSendReminders } from "@stillin/api-client/organiser";
import type { PickProgress } from "@stillin/api-client/organiser";
import {
  Badge,
  Button,
  HeroCard,
  HeroPanel,
  Icon,
  SplitRow,
  Text,
  Touchable,
  useToast,
  YStack,
} from "@stillin/ui";
import BellRing from "lucide-react-native/icons/bell-ring";
import Check from "lucide-react-native/icons/check";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { formatNameList } from "@/lib/name-list";
import { useShare } from "@/lib/share";
import { formatDateTime, formatWeekdayTime } from "@/lib/time/format";
import { useErrorToast } from "@/lib/use-error-toast";

import { HeroTitle } from "./hero-title";

const MAX_NAME_COUNT = 6;

interface PickProgressProps {
  game: Game;
  progress: PickProgress;
}

function RemindButton({ game, progress: { unpickedMembers } }: PickProgressProps) {
  const { t } = useTranslation("organiser");
  const { showToast } = useToast();
  const showError = useErrorToast("organiser");
  const sendReminders = useSendReminders(game.id);
  const count = unpickedMembers.filter(({ canRemind }) => canRemind).length;

  if (count === 0) {
    const hasReminded = unpickedMembers.some(({ isReminded }) => isReminded);
    return hasReminded && <Badge icon={Check} label={t("hero.reminded")} />;
  }
  return (
    <Button
      size="small"
      icon={BellRing}
      label={t("hero.remind")}
      loading={sendReminders.isPending}
      onPress={() =>
        sendReminders.mutate(undefined, {
          onSuccess: () => showToast(t("hero.remindedToast", { count })),
          onError: showError,
        })
      }
    />
  );
}

function GroupChatButton({ game, progress }: PickProgressProps) {
  const { t } = useTranslation("organiser");
  const { gameweek, lockAt, unpickedMembers } = progress;
  const { startSharing } = useShare((sharing) =>
    sharing.shareText(
      t("hero.message", {
        name: game.name,
        gameweek,
        time: formatDateTime(lockAt),
        names: formatNameList(unpickedMembers),
      }),
    ),
  );
  return (
    <Touchable onPress={startSharing}>
      <HeroPanel>
        <YStack flex={1} gap={2}>
          <Text variant="callout">{t("hero.groupChat")}</Text>
          <Text variant="caption">{formatNameList(unpickedMembers, MAX_NAME_COUNT)}</Text>
        </YStack>
        <Icon icon={Share} size={18} color="accent" />
      </HeroPanel>
    </Touchable>
  );
}

export function PickProgressHero(props: PickProgressProps) {
  const { t } = useTranslation("organiser");
  const { lockAt, unpickedMembers } = props.progress;
  const time = formatWeekdayTime(lockAt);
  const count = unpickedMembers.length;
  const completeTitle = t(props.game.aliveCount > 0 ? "hero.allPicked" : "hero.noPlayers");
  return (
    <HeroCard>
      <SplitRow rowGap="$3">
        <HeroTitle
          title={count > 0 ? t("hero.unpicked", { count }) : completeTitle}
          detail={t("hero.lock", { time })}
        />
        <RemindButton {...props} />
      </SplitRow>
      {count > 0 && <GroupChatButton {...props} />}
    </HeroCard>
  );
}
