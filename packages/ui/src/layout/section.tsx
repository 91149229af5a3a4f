import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { styled, XStack } from "tamagui";

import { Text } from "../primitives/text";

const MIN_TITLE_WIDTH = 126;

/** A row whose ends move onto separate lines when they do not fit side by side. */
export const SplitRow = styled(XStack, {
  flexWrap: "wrap",
  alignItems: "center",
  justifyContent: "space-between",
  columnGap: "$3",
  rowGap: "$1",
});

export function SectionLabel({ children }: PropsWithChildren) {
  return (
    <Text role="heading" variant="label" paddingTop={2}>
      {children}
    </Text>
  );
}

interface SectionHeadingProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, caption, trailing }: SectionHeadingProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <SplitRow>
      <Text
        role="heading"
        variant="heading"
        flexGrow={1}
        flexShrink={1}
        flexBasis={trailing ? MIN_TITLE_WIDTH * fontScale : "auto"}
      >
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" flexShrink={1}>
          {caption}
        </Text>
      ) : null}
      {trailing}
    </SplitRow>
  );
}
