import { IconCircle, ListRow } from "@stillin/ui";
import type { IconComponent, Tone } from "@stillin/ui";

interface ActionRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a `ListGroup` that starts one of the organiser's actions. */
export function ActionRow({ icon, tone = "info", ...props }: ActionRowProps) {
  return (
    <ListRow
      {...props}
      leading={<IconCircle icon={icon} tone={props.disabled ? "neutral" : tone} />}
      hasChevron={!props.disabled}
    />
  );
}
