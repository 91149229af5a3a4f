import type { ConfigContext, ExpoConfig } from "expo/config";

/** The paths in the server's Apple association file. Android takes its list from the manifest. */
const APP_LINK_PATH_PREFIXES = ["/join/", "/claim/", "/games/"];

/** Extends app.json, so that https links to the host of `EXPO_PUBLIC_API_URL` open the app. */
export default function addAppLinks({
  config,
}: Pick<ConfigContext, "config">): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Both platforms verify a domain over https only.
  if (!apiUrl?.startsWith("https://")) return config;
  const host = new URL(apiUrl).hostname;

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
        },
      ],
    },
  };
}
