import { invalidateGame } from "@stillin/api-client";
import type { Game } from "@stillin/api-client/games";
import type { Member } from "@stillin/api-client/members";
import { Avatar, Badge, Button, EmptyState, ListRow, SearchField, YStack } from "@stillin/ui";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionedList } from "@/components/common/sectioned-list";
import { getStatusBadge } from "@/lib/game/member-text";
import { searchMembers } from "@/lib/organiser/member-search";

import { AddGuest } from "./add-guest";
import type { ConsoleSectionProps } from "./console-data";

const MAX_NOTE_PREVIEW_LENGTH = 60;

function truncateNote(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, " "));
  const preview = characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join("");
  return characters.length > MAX_NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}

function MemberNoteRow({ game, member }: { game: Game; member: Member }) {
  const { t } = useTranslation("organiser");
  const note = member.organiserNote && truncateNote(member.organiserNote);
  const guestText = `${t("members.guest")} · ${note ?? t("members.guestHint")}`;
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.isGuest ? guestText : (note ?? undefined)}
      trailing={<Badge {...getStatusBadge(member, game)} />}
      hasChevron
      onPress={() => router.push(`/games/${game.id}/organiser/members/${member.id}`)}
    />
  );
}

export function MembersTab({
  game,
  overview,
  members,
  header,
  onRuling,
}: ConsoleSectionProps & { header: ReactNode }) {
  const { t } = useTranslation("organiser");
  const [searchText, setSearchText] = useState("");
  const rows = searchMembers(members, searchText);
  const isSearching = searchText !== "";
  const emptyKey = members.length === 0 ? "members.empty" : "members.noMatch";

  return (
    <SectionedList
      sections={[{ key: "members", rows }]}
      renderRow={(member) => <MemberNoteRow game={game} member={member} />}
      onRefresh={() => invalidateGame(game.id)}
      header={
        <>
          {header}
          {members.length > 0 && (
            <YStack paddingBottom="$3">
              <SearchField
                label={t("members.search")}
                clearLabel={t("members.clearSearch")}
                value={searchText}
                onChangeText={setSearchText}
              />
            </YStack>
          )}
        </>
      }
      footer={
        <>
          {rows.length === 0 && (
            <EmptyState
              icon={isSearching ? SearchX : UserRoundPlus}
              tone={isSearching ? "neutral" : "success"}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.body`)}
            />
          )}
          {!isSearching && <AddGuest gameId={game.id} refusal={overview.guestRefusal} />}
          {!isSearching && overview.canCancel && (
            <Button
              variant="ghostDestructive"
              label={t("cancelGame")}
              onPress={() => onRuling({ type: "cancellation" })}
            />
          )}
        </>
      }
    />
  );
}
