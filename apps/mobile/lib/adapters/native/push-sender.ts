import { getCachedUser, updateMe } from "@stillin/api-client/me";

import type { PushSender } from "../types";
import { notifications } from "./notifications";

/** There is no push vendor, so a message reaches only the user who is signed in on this device. */
export const pushSender: PushSender = {
  register: async (token) => {
    await updateMe({ pushToken: token });
  },
  send: async (userId, title, body, target = { href: "/inbox" }) => {
    if (getCachedUser()?.id === userId) await notifications.presentAlert({ title, body, target });
  },
};
