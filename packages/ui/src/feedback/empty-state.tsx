import CloudAlert from "lucide-react-native/icons/cloud-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { PropsWithChildren, ReactNode } from "react";
import { YStack } from "tamagui";

import { Button } from "../controls/button";
import { IconCircle, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import type { Tone } from "../theme/palettes";

const ICON_SIZE = 72;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  illustration?: ReactNode;
  testID?: string;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = "success",
  illustration,
  testID,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <YStack
      testID={testID}
      flexGrow={1}
      justifyContent="center"
      gap="$6"
      paddingHorizontal={14}
      paddingTop="$6"
      paddingBottom={56}
    >
      <YStack alignItems="center" gap="$5">
        {icon ? <IconCircle icon={icon} tone={tone} size={ICON_SIZE} /> : illustration}
        <YStack gap={10} alignSelf="stretch">
          <Text role="heading" variant="headline" fontSize={22} lineHeight={28} textAlign="center">
            {title}
          </Text>
          {message ? (
            <Text color="$muted" lineHeight={21} textAlign="center">
              {message}
            </Text>
          ) : null}
        </YStack>
      </YStack>
      {children ? <YStack gap="$3">{children}</YStack> : null}
    </YStack>
  );
}

interface ErrorStateProps extends Omit<EmptyStateProps, "illustration"> {
  retryLabel: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ retryLabel, onRetry, isRetrying, ...props }: ErrorStateProps) {
  return (
    <EmptyState icon={CloudAlert} tone="danger" {...props}>
      <Button label={retryLabel} icon={RotateCw} onPress={onRetry} loading={isRetrying} />
    </EmptyState>
  );
}
