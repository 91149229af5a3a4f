import { IconCircle, Text, YStack } from "@stillin/ui";
import type { IconComponent } from "@stillin/ui";
import type { PropsWithChildren } from "react";

interface StepHeadingProps {
  icon: IconComponent;
  title: string;
}

export function StepHeading({ icon, title, children }: PropsWithChildren<StepHeadingProps>) {
  return (
    <YStack gap="$2" paddingVertical="$3">
      <IconCircle icon={icon} tone="success" size={56} />
      <Text role="heading" variant="title" marginTop="$2">
        {title}
      </Text>
      <Text color="$muted">{children}</Text>
    </YStack>
  );
}
