import { Text, YStack } from "@stillin/ui";
import { useWindowDimensions } from "react-native";

const MIN_TITLE_WIDTH = 110;

/** A child of a `SplitRow`: in a column, its `flexBasis` would be a height. */
export function HeroTitle({ title, detail }: { title: string; detail: string | null }) {
  const { fontScale } = useWindowDimensions();
  return (
    <YStack gap={2} flexGrow={1} flexShrink={1} flexBasis={MIN_TITLE_WIDTH * fontScale}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </YStack>
  );
}
