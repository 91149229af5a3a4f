import type { AlertTarget, PushSender } from "@/lib/adapters/types";

interface PushMessage {
  userId: string;
  title: string;
  body: string;
  target: AlertTarget | undefined;
}

interface FakePushSender extends PushSender {
  tokens: string[];
  messages: PushMessage[];
}

/** Passes each call to `log` and stores it. Nothing reaches the server or the device. */
export function createFakePushSender(log: (line: string) => void): FakePushSender {
  const tokens: string[] = [];
  const messages: PushMessage[] = [];
  return {
    tokens,
    messages,
    register: async (token) => {
      tokens.push(token);
      log(`push: registered ${token}`);
    },
    send: async (userId, title, body, target) => {
      messages.push({ userId, title, body, target });
      log(`push: ${title}: ${body}`);
    },
  };
}
