import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { SharingAdapter } from "../types";

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]]/g;

export const sharing: SharingAdapter = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, name.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  shareView: async (viewRef) => {
    const location = await captureRef(viewRef, { format: "png" });
    // captureRef returns a bare path on iOS and a file URL on Android.
    const uri = location.startsWith("file://") ? location : `file://${location}`;
    await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
  },
};
