import type { InboxNotification } from "@stillin/api-client/notifications";
import type { IconComponent, Tone } from "@stillin/ui";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Ban from "lucide-react-native/icons/ban";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Flag from "lucide-react-native/icons/flag";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Shield from "lucide-react-native/icons/shield";
import Shirt from "lucide-react-native/icons/shirt";
import Trophy from "lucide-react-native/icons/trophy";
import UserPlus from "lucide-react-native/icons/user-plus";

export const NOTIFICATION_ICONS: Record<
  InboxNotification["type"],
  { icon: IconComponent; tone: Tone }
> = {
  announcement: { icon: Megaphone, tone: "info" },
  correctionPending: { icon: Pencil, tone: "warning" },
  gameCancelled: { icon: Ban, tone: "danger" },
  gameEdited: { icon: Pencil, tone: "neutral" },
  gameFinished: { icon: Trophy, tone: "warning" },
  gameReopened: { icon: RotateCcw, tone: "info" },
  gameStarted: { icon: Play, tone: "success" },
  lockReminder: { icon: AlarmClock, tone: "warning" },
  organiserChanged: { icon: Shield, tone: "neutral" },
  organiserReminder: { icon: BellRing, tone: "warning" },
  outcomeOverridden: { icon: Shield, tone: "info" },
  pickAssigned: { icon: Shirt, tone: "info" },
  pickCleared: { icon: CalendarX, tone: "danger" },
  pickEntered: { icon: Shirt, tone: "success" },
  pickPostponed: { icon: CalendarX, tone: "warning" },
  rematchInvite: { icon: UserPlus, tone: "success" },
  repickNeeded: { icon: Repeat, tone: "danger" },
  resultCorrected: { icon: Pencil, tone: "info" },
  roundResult: { icon: Flag, tone: "info" },
  roundVoid: { icon: Ban, tone: "neutral" },
  scheduleChanged: { icon: CalendarClock, tone: "info" },
  startMoved: { icon: CalendarClock, tone: "info" },
  statusChanged: { icon: Shield, tone: "info" },
};
