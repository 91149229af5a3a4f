import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { Icon } from "../primitives/icon";

/** Decorative: the enclosing row carries the role and the checked state. */
export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={23}
      color={isSelected ? "accent" : "outline"}
    />
  );
}
