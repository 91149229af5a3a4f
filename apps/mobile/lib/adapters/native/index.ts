import { Platform } from "react-native";

import type { Adapters } from "../types";
import { AndroidDateTimePicker } from "./android-date-time-picker";
import { appearance } from "./appearance";
import { clipboard } from "./clipboard";
import { haptics } from "./haptics";
import { IosDateTimePicker } from "./ios-date-time-picker";
import { network } from "./network";
import { notifications } from "./notifications";
import { pushSender } from "./push-sender";
import { sharing } from "./sharing";
import { tokenStorage } from "./token-storage";

export const nativeAdapters: Adapters = {
  appearance,
  clipboard,
  DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
  haptics,
  network,
  notifications,
  pushSender,
  sharing,
  tokenStorage,
};
