import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

import type { HapticsAdapter } from "../types";

export const haptics: HapticsAdapter = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playSelection: () => void selectionAsync(),
};
