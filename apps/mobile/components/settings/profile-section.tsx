import type { User } from "@stillin/api-client/me";
import { Avatar, ListGroup, ListRow, useIsCompact, YStack } from "@stillin/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DisplayNameSheet } from "./display-name-sheet";

/** Below this width, divided by the text scale, the e-mail address needs the whole row. */
const AVATAR_MIN_WIDTH = 300;

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation("settings");
  const [isEditing, setIsEditing] = useState(false);
  const isCompact = useIsCompact(AVATAR_MIN_WIDTH);
  const displayName = user.displayName ?? "";

  return (
    <YStack>
      <ListGroup>
        <ListRow
          leading={!isCompact && <Avatar name={displayName} size={48} />}
          title={displayName}
          subtitle={user.email}
          aria-label={t("profile.rowLabel", { displayName, email: user.email })}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </YStack>
  );
}
