import type { IconComponent } from "@stillin/ui";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import Trophy from "lucide-react-native/icons/trophy";
import UserX from "lucide-react-native/icons/user-x";

import type { EndKind } from "@/lib/game/hero-state";

export const END_ICONS: Record<EndKind, IconComponent> = {
  winner: Trophy,
  sharedWin: Trophy,
  finished: Flag,
  cancelled: Ban,
  removed: UserX,
};
