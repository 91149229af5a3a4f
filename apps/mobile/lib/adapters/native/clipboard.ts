import Clipboard from "@react-native-clipboard/clipboard";

import type { ClipboardAdapter } from "../types";

export const clipboard: ClipboardAdapter = {
  copyText: async (text) => Clipboard.setString(text),
};
