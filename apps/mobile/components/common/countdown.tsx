import { Text } from "@stillin/ui";
import type { ComponentProps } from "react";

import { useServerTime } from "@/lib/time/clock";
import { formatDuration, formatSpokenDuration } from "@/lib/time/duration";
import type { Instant } from "@/lib/time/format";

const URGENT_THRESHOLD_MS = 60 * 60 * 1000;

type CountdownProps = Omit<ComponentProps<typeof Text>, "children"> & {
  target: Instant;
  /** Omits the minutes while a day or more remains. */
  isCompact?: boolean;
  /** Puts the duration in a sentence, such as "locks in 1d 04h". */
  formatText?: (duration: string) => string;
};

/** The server time left until `target`, in the warning colour during the last hour. */
export function Countdown({
  target,
  isCompact,
  formatText = (duration) => duration,
  ...textProps
}: CountdownProps) {
  const targetMs = new Date(target).getTime();
  const duration = useServerTime((now) => formatDuration(targetMs - now, isCompact));
  const spokenDuration = useServerTime((now) => formatSpokenDuration(targetMs - now));
  const isUrgent = useServerTime((now) => targetMs - now < URGENT_THRESHOLD_MS);

  return (
    <Text
      role="timer"
      aria-label={formatText(spokenDuration)}
      variant="countdown"
      {...textProps}
      {...(isUrgent && { color: "$warning" })}
    >
      {formatText(duration)}
    </Text>
  );
}
