import { registerRootComponent } from "expo";

import { Root } from "@/components/root/root";
import { nativeAdapters } from "@/lib/adapters/native";

function getApiBaseUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url?.startsWith("https://"))
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's https origin at build time.");
  return url;
}

function App() {
  return <Root adapters={nativeAdapters} apiBaseUrl={getApiBaseUrl()} />;
}

registerRootComponent(App);
