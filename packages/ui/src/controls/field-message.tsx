import CircleAlert from "lucide-react-native/icons/circle-alert";
import { XStack } from "tamagui";

import { useAnnouncement } from "../feedback/use-announcement";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (!error) {
    return hint ? <Text variant="caption">{hint}</Text> : null;
  }
  return (
    <XStack gap={6} alignItems="center">
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Text role="alert" variant="callout" color="$danger" flexShrink={1}>
        {error}
      </Text>
    </XStack>
  );
}

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="callout" weight="bold">
      {children}
    </Text>
  );
}
